import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { ratingNamesByType, type RatingName } from '../../domain/equipment/ratings';
import { phases, wireGauges } from '../../domain/equipment/records';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { getRatingUnit } from './equipmentText';
import type { ItemValues } from './itemValues';

function RatingField({ name }: { name: RatingName }): ReactElement {
  const { t } = useTranslation();
  const label = t(`equipment.fields.${name}`);
  const unit = getRatingUnit(name);
  const unknown = { value: null, label: t('common.unknown') };
  if (name === 'phase') {
    const options = phases.map(value => ({ value, label: t(`equipment.phases.${value}`) }));
    return <SelectField name={name} label={label} options={[...options, unknown]} />;
  }
  if (name === 'wireGauge') {
    const options = wireGauges.map(value => ({ value, label: `${value} ${unit}` }));
    return <SelectField name={name} label={label} options={[...options, unknown]} />;
  }
  const acceptsFractions = name === 'hp' || name === 'pipeSizeIn';
  return (
    <TextField
      name={name}
      label={label}
      unit={unit}
      kind={acceptsFractions ? 'signedOrFraction' : 'decimal'}
    />
  );
}

/** The ratings that the form's type of item has. */
export function RatingFields(): ReactElement {
  const type = useWatch<ItemValues, 'type'>({ name: 'type' });
  const { isLargeText } = useWindowLayout();
  return (
    <View style={isLargeText ? layout.stack : styles.grid}>
      {ratingNamesByType[type].map(name => (
        <View
          key={`${type}.${name}`}
          style={!isLargeText && [styles.cell, name === 'phase' && styles.wordCell]}
        >
          <RatingField name={name} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: spacing.medium },
  cell: { flexGrow: 1, flexBasis: 104 },
  wordCell: { flexBasis: 140 },
});
