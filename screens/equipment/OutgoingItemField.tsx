import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Equipment } from '../../domain/equipment/records';
import { layout } from '../../styles/layout';
import { formatItemTitle, formatMakeAndModel, formatSerial } from './equipmentText';
import type { LogValues } from './logValues';
import { WarrantyBadge } from './WarrantyBadge';

interface ChoiceProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress(): void;
}

function Choice({ isSelected, onPress, ...row }: ChoiceProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => pressed && layout.pressed}
    >
      <ListRow
        {...row}
        leading={
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={22}
            color={isSelected ? 'primary' : 'muted'}
          />
        }
      />
    </Pressable>
  );
}

interface OutgoingItemFieldProps {
  direction: LogValues['direction'];
  /** The installed items of the chosen type. */
  items: Equipment[];
}

/** Chooses the installed item that is pulled or replaced, or none of them. */
export function OutgoingItemField({ direction, items }: OutgoingItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<LogValues, 'outgoingId'>({ name: 'outgoingId' });
  return (
    <FieldFrame label={t(`equipment.sheet.outgoing.${direction}`)}>
      <View role="radiogroup">
        <RowGroup>
          {items.map(item => (
            <Choice
              key={item.id}
              title={formatItemTitle(item)}
              subtitle={[formatMakeAndModel(item), formatSerial(item)].filter(Boolean).join('\n')}
              trailing={<WarrantyBadge item={item} />}
              isSelected={field.value === item.id}
              onPress={() => field.onChange(item.id)}
            />
          ))}
          <Choice
            title={t(`equipment.sheet.noOutgoing.${direction}`)}
            isSelected={field.value === null}
            onPress={() => field.onChange(null)}
          />
        </RowGroup>
      </View>
    </FieldFrame>
  );
}
