import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ActionButton } from '../../components/ActionButton';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { extendStroke, startStroke } from '../../domain/jobs/signature';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { layout } from '../../styles/layout';
import { SignatureDrawing } from './SignatureDrawing';

/** A pad that is signed with a finger. `name` is the path of SVG path data in the form's values. */
export function SignatureField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  const [padWidth, handleLayout] = useMeasuredWidth();
  // Several touch events can arrive between two renders, so each reads the form and not `field`.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(point => field.onChange(startStroke(getValues(name), point, padWidth)))
    .onUpdate(point => field.onChange(extendStroke(getValues(name), point, padWidth)));

  return (
    <View style={[layout.stack, styles.field]}>
      <FieldFrame
        label={t('jobs.signature.title')}
        hint={t('jobs.signature.hint')}
        errorText={fieldState.error && t('jobs.signature.tooLong')}
      >
        <GestureDetector gesture={pan}>
          <View onLayout={handleLayout} collapsable={false}>
            <SignatureDrawing svgPath={field.value} label={t('jobs.signature.pad')} />
          </View>
        </GestureDetector>
      </FieldFrame>
      <ActionButton
        title={t('jobs.signature.clear')}
        variant="secondary"
        isCompact
        isDisabled={field.value === ''}
        onPress={() => field.onChange('')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The pad takes every touch, so in landscape it must leave room to scroll the form.
  field: { maxWidth: 440 },
});
