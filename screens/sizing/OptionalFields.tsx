import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { FieldRow } from '../../components/forms/FieldFrame';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatNumber } from '../../domain/format';
import {
  defaultRunTimeMinutes,
  getFittingsLengthFt,
  getPressureSwitch,
} from '../../domain/pumps/design';
import { fittingTypes, type FittingType } from '../../domain/pumps/fittings';
import { powerSupplies } from '../../domain/pumps/motorWire';
import { layout } from '../../styles/layout';
import {
  optionFields,
  type OptionField,
  type ParsedSizing,
  type SizingValues,
} from './sizingValues';

/** The optional inputs, collapsed until the user opens them or one of them is wrong. */
export function OptionalFields({ design, errorTexts }: ParsedSizing): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const pipeLengthText = useWatch<SizingValues, 'pipeLenFt'>({ name: 'pipeLenFt' });
  if (!isOpen && [...optionFields, ...fittingTypes].some(name => errorTexts[name])) {
    setIsOpen(true);
  }
  const pressureSwitch = design && getPressureSwitch(design.inputs.psi, design.options);
  const fittingsFt = design ? getFittingsLengthFt(design) : 0;
  const feet = t('common.units.feet');
  const psi = t('common.units.psi');

  function renderOption(
    name: OptionField,
    unit: string,
    defaultValue?: number | string,
  ): ReactElement {
    return (
      <TextField
        name={name}
        label={t(`sizing.options.${name}`)}
        kind={name === 'casingIn' ? 'signedOrFraction' : 'decimal'}
        unit={unit}
        placeholder={defaultValue?.toString()}
        errorText={errorTexts[name]}
        selectTextOnFocus
      />
    );
  }

  function renderFitting(type: FittingType): ReactElement {
    return (
      <TextField
        name={type}
        label={t(`sizing.fittings.${type}`)}
        kind="integer"
        placeholder="0"
        errorText={errorTexts[type]}
        selectTextOnFocus
      />
    );
  }

  return (
    <View style={layout.stack}>
      <RowGroup>
        <ListRow
          title={t(isOpen ? 'sizing.options.hide' : 'sizing.options.show')}
          subtitle={t('sizing.options.summary')}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
          hasChevron={false}
          onPress={() => setIsOpen(!isOpen)}
        />
      </RowGroup>
      {isOpen && (
        <>
          <Section title={t('sizing.options.well')}>
            <FieldRow>
              {renderOption('staticLevelFt', feet)}
              {renderOption('wellDepthFt', feet)}
            </FieldRow>
            <FieldRow>
              {renderOption('casingIn', t('common.units.inches'))}
              {renderOption('yieldGpm', t('common.units.gpm'))}
            </FieldRow>
            {renderOption('pumpSetFt', feet)}
          </Section>
          <Section title={t('sizing.options.tank')}>
            <FieldRow>
              {renderOption('cutInPsi', psi, pressureSwitch?.cutInPsi)}
              {renderOption('cutOutPsi', psi, pressureSwitch?.cutOutPsi)}
            </FieldRow>
            {renderOption('runTimeMinutes', t('sizing.units.minutes'), defaultRunTimeMinutes)}
          </Section>
          <Section title={t('sizing.options.wire')}>
            <SelectField
              name="powerSupply"
              label={t('sizing.options.powerSupply')}
              options={powerSupplies.map(value => ({ value, label: t(`sizing.power.${value}`) }))}
            />
            {renderOption('wireRunFt', feet, pipeLengthText)}
          </Section>
          <Section
            title={t('sizing.fittings.title')}
            note={
              fittingsFt > 0
                ? t('sizing.fittings.length', { length: formatNumber(fittingsFt) })
                : undefined
            }
          >
            <FieldRow>
              {renderFitting('elbow')}
              {renderFitting('checkValve')}
            </FieldRow>
            <FieldRow>
              {renderFitting('teeRun')}
              {renderFitting('teeBranch')}
            </FieldRow>
            <FieldRow>
              {renderFitting('coupling')}
              {renderFitting('adapter')}
            </FieldRow>
            {renderFitting('gateValve')}
          </Section>
        </>
      )}
    </View>
  );
}
