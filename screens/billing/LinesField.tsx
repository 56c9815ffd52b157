import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { useErrorScrollTarget } from '../../components/forms/Form';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { blankLine, buildLineFromPriceItem, type LineFields } from '../../domain/lines';
import { calculateTotals } from '../../domain/money';
import { useToggle } from '../../hooks/useToggle';
import { LineRow } from '../lines/LineRow';
import { LineSheet } from '../lines/LineSheet';
import { PriceItemPickerSheet } from '../setup/PriceItemPickerSheet';
import { TotalsPanel } from './TotalsPanel';

/** The form copies its values, and `useRecordEditor` finds changes by identity. */
export function reuseUnchangedLines(lines: LineFields[], initialLines: LineFields[]): LineFields[] {
  return JSON.stringify(lines) === JSON.stringify(initialLines) ? initialLines : lines;
}

/** Edits the form's `lines`, above their live totals. */
export function LinesField({ taxRate }: { taxRate: number }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'lines' });
  const lines: LineFields[] = field.value;
  const errorRef = useErrorScrollTarget(fieldState.invalid);
  const picker = useToggle();
  const sheet = useToggle();
  const [edited, setEdited] = useState({ line: blankLine, index: 0, isNew: true });

  function openLine(line: LineFields, index: number): void {
    setEdited({ line, index, isNew: index === lines.length });
    sheet.open();
  }

  function replaceEditedLine(...replacement: LineFields[]): void {
    field.onChange([
      ...lines.slice(0, edited.index),
      ...replacement,
      ...lines.slice(edited.index + 1),
    ]);
  }

  return (
    <Section title={t('billing.detail.items')}>
      <RowGroup>
        {lines.map((line, index) => (
          <LineRow key={index} line={line} onPress={() => openLine(line, index)} />
        ))}
        <ListRow
          title={t('billing.editor.addItem')}
          titleColor="link"
          leading={<Icon name="add-circle-outline" size={22} color="link" />}
          hasChevron={false}
          onPress={picker.open}
        />
        <TotalsPanel totals={calculateTotals(lines, taxRate)} taxRate={taxRate} />
      </RowGroup>
      {fieldState.error && (
        <View ref={errorRef}>
          <ErrorNotice text={fieldState.error.message} />
        </View>
      )}
      <PriceItemPickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={item => openLine(item ? buildLineFromPriceItem(item) : blankLine, lines.length)}
      />
      <LineSheet
        line={edited.line}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSave={replaceEditedLine}
        onRemove={edited.isNew ? undefined : () => replaceEditedLine()}
      />
    </Section>
  );
}
