import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Pressable } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { layout } from '../../styles/layout';

interface CheckRowProps {
  title: string;
  subtitle?: string;
  trailingText?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange(isChecked: boolean): void;
}

/** A checkbox whose whole row is the target, for use with gloves. */
export function CheckRow(props: CheckRowProps): ReactElement {
  const { title, subtitle, trailingText, isChecked, isDisabled, onChange } = props;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => pressed && layout.pressed}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={28}
            color={isChecked ? 'success' : 'muted'}
          />
        }
        trailing={trailingText ? <AppText variant="amount">{trailingText}</AppText> : null}
      />
    </Pressable>
  );
}

interface CheckListFieldProps {
  /** The path of the array of checked IDs in the form's values. */
  name: string;
  options: ({ id: string } & Pick<CheckRowProps, 'title' | 'subtitle' | 'trailingText'>)[];
}

export function CheckListField({ name, options }: CheckListFieldProps): ReactElement {
  const { field } = useController({ name });
  const checkedIds: string[] = field.value;
  return (
    <RowGroup>
      {options.map(({ id, ...text }) => (
        <CheckRow
          key={id}
          {...text}
          isChecked={checkedIds.includes(id)}
          onChange={isChecked =>
            field.onChange(
              isChecked ? [...checkedIds, id] : checkedIds.filter(checkedId => checkedId !== id),
            )
          }
        />
      ))}
    </RowGroup>
  );
}
