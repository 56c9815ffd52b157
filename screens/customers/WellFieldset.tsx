import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';

/** The fields of the form's `well` group. */
export function WellFieldset(): ReactElement {
  const { t } = useTranslation();
  const feet = t('common.units.feet');
  return (
    <>
      <TextField name="well.name" label={t('customers.fields.wellName')} selectTextOnFocus />
      <FieldRow>
        <TextField
          name="well.depthFt"
          label={t('customers.fields.depthFt')}
          kind="decimal"
          unit={feet}
        />
        <TextField
          name="well.casingIn"
          label={t('customers.fields.casingIn')}
          kind="signedOrFraction"
          unit={t('common.units.inches')}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          name="well.staticLevelFt"
          label={t('customers.fields.staticLevelFt')}
          kind="decimal"
          unit={feet}
        />
        <TextField
          name="well.pumpingLevelFt"
          label={t('customers.fields.pumpingLevelFt')}
          kind="decimal"
          unit={feet}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          name="well.yieldGpm"
          label={t('customers.fields.yieldGpm')}
          kind="decimal"
          unit={t('common.units.gpm')}
        />
        <TextField
          name="well.drilledYear"
          label={t('customers.fields.drilledYear')}
          kind="integer"
        />
      </FieldRow>
      <TextField name="well.notes" label={t('customers.fields.wellNotes')} kind="multiline" />
    </>
  );
}
