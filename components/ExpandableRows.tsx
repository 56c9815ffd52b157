import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const initialRowCount = 5;
const rowCountStep = 20;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  /** Returns an element with a `key`. */
  renderRow(item: Item): ReactElement;
}

/** The first rows of a list that can be long, in a card, with a row that shows more. */
export function ExpandableRows<Item>({
  items,
  renderRow,
}: ExpandableRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(initialRowCount);
  return (
    <RowGroup>
      {items.slice(0, shownCount).map(renderRow)}
      {items.length > shownCount && (
        <ListRow
          title={t('common.showMoreCount', { count: items.length - shownCount })}
          titleColor="link"
          trailing={<Icon name="chevron-down" size={18} color="muted" />}
          hasChevron={false}
          onPress={() => setShownCount(shownCount + rowCountStep)}
        />
      )}
    </RowGroup>
  );
}
