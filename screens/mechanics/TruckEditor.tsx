import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import type { TruckFields } from '../../domain/mechanics/records';
import { parseNumberInput } from '../../domain/numberInput';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { formatNumberInput } from '../../utils/format';
import { trimValues } from '../../utils/formValues';
import { useCrews } from '../crews/useCrews';
import { MeterFields } from './MeterFields';
import { ShopForm } from './ShopForm';

const blankFields: TruckFields = {
  unitNumber: '',
  description: '',
  crewId: null,
  odometerMiles: null,
  engineHours: null,
};

export function TruckEditor({ route }: ScreenProps<'TruckEditor'>): ReactElement {
  const { truckId, rejectedId } = route.params;
  const { t } = useTranslation();
  const truck = useRecord('truck', truckId);
  const editor = useRecordEditor<TruckFields>({
    record: truck,
    blankFields,
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'createTruck', input: { ...fields, id } }),
    buildUpdate: (changes, id) => ({ type: 'updateTruck', input: { ...changes, id } }),
  });
  const { unitNumber, description, crewId, odometerMiles, engineHours } = editor.initialFields;
  const crews = useCrews().filter(crew => !crew.archived || crew.id === crewId);
  const form = useForm({
    defaultValues: {
      unitNumber,
      description,
      crewId,
      odometerMiles: formatNumberInput(odometerMiles),
      engineHours: formatNumberInput(engineHours),
    },
  });
  return (
    <ShopForm
      title={t(truckId ? 'mechanics.trucks.edit' : 'mechanics.trucks.add')}
      isMissing={truckId !== undefined && !truck}
      form={form}
      onSave={values =>
        editor.save({
          ...trimValues(values),
          odometerMiles: parseNumberInput(values.odometerMiles),
          engineHours: parseNumberInput(values.engineHours),
        })
      }
    >
      <TextField name="unitNumber" label={t('mechanics.trucks.unitNumber')} kind="identifier" />
      <TextField
        name="description"
        label={t('mechanics.trucks.description')}
        placeholder={t('mechanics.trucks.descriptionExample')}
      />
      <MeterFields />
      <SelectField
        name="crewId"
        label={t('mechanics.trucks.crew')}
        hint={t('mechanics.trucks.crewHint')}
        options={[
          { value: null, label: t('mechanics.trucks.noCrew') },
          ...crews.map(crew => ({ value: crew.id, label: crew.name })),
        ]}
      />
    </ShopForm>
  );
}
