import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { ImageField } from '../../components/forms/ImageField';
import { TextField } from '../../components/forms/TextField';
import { Section } from '../../components/Section';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { CompanyDetails } from '../../domain/company/records';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useCompany, usePermission } from '../../store/session/hooks';
import { trimValues } from '../../utils/formValues';
import { TimeZoneField } from './TimeZoneField';

export const checklistFields = ['taxId', 'licenseNo', 'insurance', 'logoFileId'] as const;

function pickDetails(details: CompanyDetails): CompanyDetails {
  const { name, phone, address, taxId, licenseNo, insurance, logoFileId, timeZone } = details;
  return { name, phone, address, taxId, licenseNo, insurance, logoFileId, timeZone };
}

export function CompanyDetailsEditor({ route }: ScreenProps<'CompanyDetailsEditor'>): ReactElement {
  const { isGuided, rejectedId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const company = useCompany();
  const canEdit = usePermission('company.edit');
  const editor = useRecordEditor<CompanyDetails>({
    record: company,
    blankFields: company,
    rejectedId,
    buildUpdate: changes => ({ type: 'updateCompany', input: changes }),
  });
  const form = useForm({ defaultValues: pickDetails(editor.initialFields) });
  const checklistValues = useWatch({ control: form.control, name: checklistFields });
  const openNextStep = (): void => navigation.replace('PriceBook', { isGuided });

  if (!canEdit) {
    return <UnavailableScreen title={t('setup.details.title')} reason="forbidden" />;
  }
  return (
    <FormScreen
      title={t('setup.details.title')}
      subtitle={isGuided ? t('setup.step', { step: 1 }) : undefined}
      actions={
        isGuided && (
          <ActionButton title={t('setup.skip')} variant="plain" isCompact onPress={openNextStep} />
        )
      }
      form={form}
      submitTitle={isGuided ? t('common.continue') : undefined}
      onSave={values => editor.save(trimValues(values))}
      onSaved={isGuided ? openNextStep : undefined}
    >
      <Section
        title={t('setup.details.checklist')}
        note={t('setup.details.progress', {
          doneCount: checklistValues.filter(Boolean).length,
          totalCount: checklistFields.length,
        })}
      >
        <TextField
          name="taxId"
          label={t('setup.details.taxId')}
          hint={t('setup.details.taxIdHint')}
          kind="identifier"
        />
        <TextField name="licenseNo" label={t('setup.details.licenseNo')} kind="identifier" />
        <TextField
          name="insurance"
          label={t('setup.details.insurance')}
          hint={t('setup.details.insuranceHint')}
          kind="name"
        />
        <ImageField
          name="logoFileId"
          label={t('setup.details.logo')}
          addTitle={t('setup.details.addLogo')}
          changeTitle={t('setup.details.changeLogo')}
        />
      </Section>
      <Section title={t('more.company')}>
        <TextField name="name" label={t('setup.details.name')} kind="name" />
        <TextField name="phone" label={t('setup.details.phone')} kind="phone" />
        <TextField name="address" label={t('setup.details.address')} kind="name" />
        <TimeZoneField />
      </Section>
    </FormScreen>
  );
}
