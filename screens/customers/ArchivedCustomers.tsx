import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { selectArchivedDirectory } from '../../store/customers/directory';
import { useAppSelector } from '../../store/hooks';
import { CustomerList } from './CustomerList';

export function ArchivedCustomers(): ReactElement {
  const { t } = useTranslation();
  const directory = useAppSelector(selectArchivedDirectory);
  return (
    <ScreenLayout title={t('customers.list.archivedTitle')} body="fixed">
      {directory.length > 0 ? (
        <CustomerList directory={directory} />
      ) : (
        <ListPlaceholder
          icon="archive-outline"
          title={t('customers.list.noArchivedTitle')}
          message={t('customers.list.noArchivedMessage')}
        />
      )}
    </ScreenLayout>
  );
}
