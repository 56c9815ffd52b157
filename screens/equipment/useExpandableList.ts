import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface ExpandableList<Item> {
  shownItems: Item[];
  /** The props of the `Section` link that shows the rest. */
  note: string | undefined;
  onNotePress(): void;
}

/** Shows the first `initialCount` of `items` until the user asks for all. */
export function useExpandableList<Item>(items: Item[], initialCount: number): ExpandableList<Item> {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, initialCount);
  return {
    shownItems,
    note:
      shownItems.length < items.length
        ? t('equipment.well.showAll', { count: items.length })
        : undefined,
    onNotePress: () => setIsExpanded(true),
  };
}
