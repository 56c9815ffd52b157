import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { StatusBadge } from '../../components/StatusBadge';
import { fieldsByKind, type ImportField } from '../../domain/imports/fields';
import { useToggle } from '../../hooks/useToggle';
import type { ImportSummary } from './importApi';

interface ColumnMappingProps {
  summary: ImportSummary;
  isSaving: boolean;
  onChange(fields: (ImportField | null)[]): void;
}

export function ColumnMapping({ summary, isSaving, onChange }: ColumnMappingProps): ReactElement {
  const { t } = useTranslation();
  const { columns, headerRowNumber } = summary.report;
  const sheet = useToggle();
  const [editedIndex, setEditedIndex] = useState(0);

  const formatField = (field: ImportField | null): string =>
    field ? t(`imports.fields.${field}`) : t('imports.columns.ignored');
  const formatTitle = (index: number): string =>
    columns[index]?.title || t('imports.columns.untitled', { columnNumber: index + 1 });

  function handleColumnPress(index: number): void {
    // A second change would be built on the mapping from before the first.
    if (!isSaving) {
      setEditedIndex(index);
      sheet.open();
    }
  }

  return (
    <>
      <AppText variant="secondary">
        {t('imports.columns.hint', { rowNumber: headerRowNumber })}
      </AppText>
      <RowList>
        {columns.map(({ field, example }, index) => (
          <ListRow
            key={index}
            title={formatTitle(index)}
            subtitle={example || t('imports.columns.empty')}
            trailing={
              <StatusBadge label={formatField(field)} tone={field ? 'primary' : 'neutral'} />
            }
            onPress={() => handleColumnPress(index)}
          />
        ))}
      </RowList>
      <OptionSheet
        title={formatTitle(editedIndex)}
        options={[null, ...fieldsByKind[summary.kind]].map(value => ({
          value,
          label: formatField(value),
        }))}
        selectedValue={columns[editedIndex]?.field}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={field =>
          onChange(columns.map((column, index) => (index === editedIndex ? field : column.field)))
        }
      />
    </>
  );
}
