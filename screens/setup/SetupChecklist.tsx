import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { hasPermission, type Permission } from '../../domain/permissions';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { selectHasPlanBrand } from '../../store/catalog/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { savePreferences } from '../../store/preferences/slice';
import { hasRecords } from '../../store/records/queries';
import { useActor, useCompany } from '../../store/session/hooks';
import { PlanBrandSheet } from '../brands/PlanBrandSheet';
import { checklistFields } from './CompanyDetailsEditor';

interface SetupStep {
  name: 'details' | 'priceBook' | 'quoteDefaults' | 'brand' | 'customer';
  icon: IconName;
  permission: Permission;
  isDone: boolean;
  open(): void;
}

function useSetupSteps(openBrandSheet: () => void): SetupStep[] {
  const navigation = useAppNavigation();
  const { role } = useActor();
  const company = useCompany();
  const hasPlanBrand = useAppSelector(selectHasPlanBrand);
  const hasPriceItems = useAppSelector(state => hasRecords(state.replica.tables, 'priceItem'));
  const hasCustomers = useAppSelector(state => hasRecords(state.replica.tables, 'customer'));
  const steps: SetupStep[] = [
    {
      name: 'details',
      icon: 'business-outline',
      permission: 'company.edit',
      isDone: checklistFields.every(field => company[field]),
      open: () => navigation.navigate('CompanyDetailsEditor', {}),
    },
    {
      name: 'priceBook',
      icon: 'pricetags-outline',
      permission: 'prices.edit',
      isDone: hasPriceItems,
      open: () => navigation.navigate('PriceBook', {}),
    },
    {
      name: 'quoteDefaults',
      icon: 'document-text-outline',
      permission: 'prices.edit',
      isDone: company.hasQuoteDefaults,
      open: () => navigation.navigate('QuoteDefaultsEditor', {}),
    },
    {
      name: 'brand',
      icon: 'speedometer-outline',
      permission: 'sizing.edit',
      isDone: hasPlanBrand,
      open: openBrandSheet,
    },
    {
      name: 'customer',
      icon: 'people-outline',
      permission: 'customers.archive',
      isDone: hasCustomers,
      open: () => navigation.navigate('NewCustomer'),
    },
  ];
  return steps.filter(step => hasPermission(role, step.permission));
}

/** The setup steps that the member can take, until all are done or the list is hidden. */
export function SetupChecklist(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isHidden = useAppSelector(state => state.preferences.isChecklistHidden);
  const brandSheet = useToggle();
  const steps = useSetupSteps(brandSheet.open);
  return (
    <>
      {!isHidden && steps.some(step => !step.isDone) && (
        <Section
          title={t('setup.checklist.title')}
          note={t('setup.checklist.hide')}
          onNotePress={() => dispatch(savePreferences({ isChecklistHidden: true }))}
        >
          <RowGroup>
            {steps.map(({ name, icon, isDone, open }) => (
              <ListRow
                key={name}
                title={t(`setup.checklist.${name}`)}
                subtitle={t(`setup.checklist.${name}Hint`)}
                leading={
                  isDone ? <IconTile icon="checkmark" tone="success" /> : <IconTile icon={icon} />
                }
                trailing={isDone && <StatusBadge tone="success" label={t('common.done')} />}
                onPress={isDone ? undefined : open}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <PlanBrandSheet isOpen={brandSheet.isOpen} onClose={brandSheet.close} />
    </>
  );
}
