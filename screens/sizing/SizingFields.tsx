import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldRow } from '../../components/forms/FieldFrame';
import { PickerButton } from '../../components/forms/PickerButton';
import { TextField } from '../../components/forms/TextField';
import { Icon } from '../../components/Icon';
import { findPipeOption, type PipeOption } from '../../domain/pumps/pipeOptions';
import type { SizingInputs } from '../../domain/sizing';
import { useToggle } from '../../hooks/useToggle';
import { useAppDispatch } from '../../store/hooks';
import { savePreferences } from '../../store/preferences/slice';
import { layout } from '../../styles/layout';
import { sizes, spacing } from '../../styles/tokens';
import { PipeSheet } from './PipeSheet';
import { formatPipeDetail, formatPipeName } from './sizingText';
import type { ParsedSizing, SizingValues } from './sizingValues';

export function SizingFields({ errorTexts }: Pick<ParsedSizing, 'errorTexts'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, setValue } = useFormContext<SizingValues>();
  const [pipeOptionId, pipeIdIn, c] = useWatch({
    control,
    name: ['pipeOptionId', 'pipeIdIn', 'c'],
  });
  const pipeSheet = useToggle();
  const [isEditingPipe, setIsEditingPipe] = useState(false);
  const feet = t('common.units.feet');
  const pipe = findPipeOption(pipeOptionId);
  const pipeDetail = formatPipeDetail({ pipeIdIn: Number(pipeIdIn), c: Number(c) });

  function handlePipeSelect(option: PipeOption): void {
    setValue('pipeOptionId', option.id);
    setValue('pipeIdIn', String(option.insideDiameterIn));
    setValue('c', String(option.c));
    dispatch(savePreferences({ pipeOptionId: option.id }));
  }

  function renderField(name: keyof SizingInputs, unit?: string): ReactElement {
    return (
      <TextField
        name={name}
        label={t(`sizing.fields.${name}`)}
        kind={name === 'elevFt' || name === 'pipeIdIn' ? 'signedOrFraction' : 'decimal'}
        unit={unit}
        errorText={errorTexts[name]}
        selectTextOnFocus
        onChange={name === 'pipeIdIn' ? () => setValue('pipeOptionId', null) : undefined}
      />
    );
  }

  return (
    <View style={layout.tightStack}>
      <FieldRow>
        {renderField('flowGpm', t('common.units.gpm'))}
        {renderField('pumpLevelFt', feet)}
      </FieldRow>
      <FieldRow>
        {renderField('elevFt', feet)}
        {renderField('psi', t('common.units.psi'))}
      </FieldRow>
      <FieldRow>
        {renderField('pipeLenFt', feet)}
        <PickerButton
          label={t('sizing.fields.pipe')}
          valueText={formatPipeName(pipe)}
          onPress={pipeSheet.open}
        />
      </FieldRow>
      {isEditingPipe ? (
        <FieldRow>
          {renderField('pipeIdIn', t('common.units.inches'))}
          {renderField('c')}
        </FieldRow>
      ) : (
        <Pressable
          role="button"
          aria-label={t('sizing.pipe.edit', { detail: pipeDetail })}
          onPress={() => setIsEditingPipe(true)}
          style={({ pressed }) => [styles.pipeDetail, pressed && layout.pressed]}
        >
          <AppText variant="label" color="link">
            {pipeDetail}
          </AppText>
          <Icon name="create-outline" size={16} color="link" />
        </Pressable>
      )}
      <PipeSheet
        selectedPipe={pipe}
        isOpen={pipeSheet.isOpen}
        onSelect={handlePipeSelect}
        onClose={pipeSheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pipeDetail: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.small,
    marginBottom: -spacing.medium,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
});
