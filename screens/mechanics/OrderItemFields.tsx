import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { TextField } from '../../components/forms/TextField';
import { IconAction } from '../../components/IconAction';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { layout } from '../../styles/layout';
import { sizes, spacing } from '../../styles/tokens';

export function OrderItemFields(): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'items' });
  const { isLargeText } = useWindowLayout();
  const quantityStyle = fields.length > 1 ? styles.quantityWithAction : styles.quantity;
  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} style={isLargeText ? layout.tightStack : styles.row}>
          <View style={!isLargeText && layout.fill}>
            <TextField
              name={`items.${index}.desc`}
              label={t('mechanics.orders.numberedItem', { number: index + 1 })}
            />
          </View>
          <View style={!isLargeText && quantityStyle}>
            <TextField
              name={`items.${index}.qty`}
              label={t('mechanics.quantity')}
              kind="decimal"
              selectTextOnFocus
              action={
                fields.length > 1 && (
                  <IconAction
                    icon="close"
                    variant="plain"
                    label={t('mechanics.orders.removeItem', { number: index + 1 })}
                    onPress={() => remove(index)}
                  />
                )
              }
            />
          </View>
        </View>
      ))}
      <ActionButton
        title={t('mechanics.addItem')}
        icon="add"
        variant="secondary"
        isCompact
        onPress={() => append({ desc: '', qty: '1' })}
      />
    </>
  );
}

const quantityWidth = 80;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  quantity: { width: quantityWidth },
  quantityWithAction: { width: quantityWidth + spacing.small + sizes.touchTarget },
});
