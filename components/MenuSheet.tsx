import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSheetChoice } from '../hooks/useSheetChoice';
import { useToggle } from '../hooks/useToggle';
import { ConfirmSheet, type Confirmation } from './ConfirmSheet';
import { Icon, type IconName } from './Icon';
import { IconAction } from './IconAction';
import { ListRow } from './ListRow';
import { ModalSheet, type SheetProps } from './ModalSheet';

export interface MenuItem {
  title: string;
  icon: IconName;
  onPress(): void;
  isDestructive?: boolean;
  /** Asks before `onPress` runs. `confirmTitle` defaults to the item's title. */
  confirmation?: Confirmation;
}

interface MenuProps {
  title: string;
  /** `false` stands for an item that this member or record does not have. */
  items: (MenuItem | false)[];
}

export function MenuSheet({ title, items, isOpen, onClose }: MenuProps & SheetProps): ReactElement {
  const { choose, onHidden } = useSheetChoice(onClose);
  const [confirmingTitle, setConfirmingTitle] = useState<string | null>(null);
  const shownItems = items.filter(item => item !== false);

  function handlePress(item: MenuItem): void {
    choose(item.confirmation ? () => setConfirmingTitle(item.title) : item.onPress);
  }

  return (
    <>
      <ModalSheet title={title} isOpen={isOpen} onClose={onClose} onHidden={onHidden}>
        <View>
          {shownItems.map(item => (
            <ListRow
              key={item.title}
              title={item.title}
              titleColor={item.isDestructive ? 'error' : 'text'}
              leading={
                <Icon name={item.icon} size={22} color={item.isDestructive ? 'error' : 'primary'} />
              }
              hasChevron={false}
              onPress={() => handlePress(item)}
            />
          ))}
        </View>
      </ModalSheet>
      {shownItems.map(
        item =>
          item.confirmation && (
            <ConfirmSheet
              key={item.title}
              confirmTitle={item.title}
              {...item.confirmation}
              isDestructive={item.isDestructive}
              isOpen={item.title === confirmingTitle}
              onClose={() => setConfirmingTitle(null)}
              onConfirm={item.onPress}
            />
          ),
      )}
    </>
  );
}

/** The "…" button of a heading, with its sheet. Renders nothing when there are no items. */
export function OverflowMenu({ title, items }: MenuProps): ReactElement | null {
  const { t } = useTranslation();
  const menu = useToggle();
  if (!items.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconAction
        icon="ellipsis-horizontal"
        variant="plain"
        label={t('common.moreActions')}
        onPress={menu.open}
      />
      <MenuSheet title={title} items={items} isOpen={menu.isOpen} onClose={menu.close} />
    </>
  );
}
