import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { IconAction } from '../../components/IconAction';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { formatNumber, joinDetails } from '../../domain/format';
import { useAppNavigation } from '../../navigation/routes';
import {
  selectActiveDirectory,
  selectArchivedDirectory,
  selectDirectory,
} from '../../store/customers/directory';
import { useAppSelector } from '../../store/hooks';
import { usePermission } from '../../store/session/hooks';
import { ImportButton } from '../imports/ImportButton';
import { CustomerList } from './CustomerList';

export function Customers(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('customers.edit');
  const directory = useAppSelector(selectActiveDirectory);
  const archivedCount = useAppSelector(state => selectArchivedDirectory(state).length);
  const wellCount = useAppSelector(state => selectDirectory(state).activeWellCount);
  const isEmpty = directory.length === 0;
  const handleAdd = (): void => navigation.navigate('NewCustomer');

  const counts = joinDetails(
    t('customers.customerCount', {
      count: directory.length,
      formattedCount: formatNumber(directory.length),
    }),
    t('customers.wellCount', { count: wellCount, formattedCount: formatNumber(wellCount) }),
  );
  const archivedLink =
    archivedCount > 0 ? (
      <ActionButton
        title={t('customers.list.archivedLink', { count: archivedCount })}
        variant="plain"
        onPress={() => navigation.navigate('ArchivedCustomers')}
      />
    ) : null;

  return (
    <ScreenLayout
      icon="people-outline"
      title={t('customers.title')}
      subtitle={isEmpty ? t('customers.list.none') : counts}
      actions={
        canEdit && (
          <IconAction icon="add" label={t('customers.editor.newCustomer')} onPress={handleAdd} />
        )
      }
      body={isEmpty ? 'refresh' : 'fixed'}
    >
      {isEmpty ? (
        <ListPlaceholder
          icon="people-outline"
          title={t(canEdit ? 'customers.list.emptyTitle' : 'customers.list.none')}
          message={t(
            canEdit ? 'customers.list.emptyMessage' : 'customers.list.readOnlyEmptyMessage',
          )}
        >
          {canEdit && (
            <ActionButton title={t('customers.list.add')} icon="add" onPress={handleAdd} />
          )}
          <ImportButton kind="customers" />
          {archivedLink}
        </ListPlaceholder>
      ) : (
        <CustomerList directory={directory} footer={archivedLink} />
      )}
    </ScreenLayout>
  );
}
