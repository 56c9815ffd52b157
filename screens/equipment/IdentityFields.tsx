import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/FilterChips';
import { FieldRow } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { modelRatingNames } from '../../domain/equipment/ratings';
import type { Equipment } from '../../domain/equipment/records';
import { suggestMakes, suggestModels } from '../../domain/equipment/suggestions';
import { joinDetails } from '../../domain/format';
import { selectInstalledElsewhere, selectMakeIndex } from '../../store/equipment/selectors';
import { useAppSelector } from '../../store/hooks';
import { useWellWithParents } from '../customers/useCustomerRecords';
import { formatItemValues, type ItemValues } from './itemValues';
import { ScanButton } from './ScanButton';

const asUserEdit = { shouldDirty: true, shouldValidate: true };

/** Offers makes until one is chosen, and then that make's models. */
function Suggestions(): ReactElement | null {
  const { control, getValues, setValue } = useFormContext<ItemValues>();
  const [type, make, model] = useWatch({ control, name: ['type', 'make', 'model'] });
  const index = useAppSelector(state => selectMakeIndex(state, type));
  const makes = suggestMakes(index, make);
  const models = suggestModels(index, make, model);

  function handleModelChosen(example: Equipment | null): void {
    if (example) {
      const exampleValues = formatItemValues(example);
      setValue('model', example.model, asUserEdit);
      modelRatingNames
        .filter(name => !getValues(name))
        .forEach(name => setValue(name, exampleValues[name], asUserEdit));
    }
  }

  if (makes.length > 0) {
    const options = makes.map(({ name }) => ({ value: name, label: name }));
    return (
      <FilterChips
        options={options}
        value={make}
        onChange={name => setValue('make', name, asUserEdit)}
      />
    );
  }
  const options = models.map(({ name, example }) => ({ value: example, label: name }));
  return options.length > 0 ? (
    <FilterChips options={options} value={null} onChange={handleModelChosen} />
  ) : null;
}

function OtherWellWarning({ wellId }: { wellId: string }): ReactElement | null {
  const { t } = useTranslation();
  const serial = useWatch<ItemValues, 'serial'>({ name: 'serial' });
  const otherItem = useAppSelector(state => selectInstalledElsewhere(state, serial, wellId));
  const { well, customer } = useWellWithParents(otherItem?.wellId);
  const location = joinDetails(customer?.name, well?.name);
  return well ? (
    <Notice tone="warning" text={t('equipment.sheet.installedElsewhere', { location })} />
  ) : null;
}

/** The make, model and serial of an item in the well `wellId`. */
export function IdentityFields({ wellId }: { wellId: string }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<ItemValues>();
  return (
    <>
      <FieldRow>
        <TextField name="make" label={t('equipment.fields.make')} kind="name" />
        <TextField name="model" label={t('equipment.fields.model')} kind="identifier" />
      </FieldRow>
      <Suggestions />
      <TextField
        name="serial"
        label={t('equipment.fields.serial')}
        kind="identifier"
        action={<ScanButton onScan={serial => setValue('serial', serial, asUserEdit)} />}
      />
      <OtherWellWarning wellId={wellId} />
    </>
  );
}
