import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormSheet } from '../../components/forms/FormSheet';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import type { SheetProps } from '../../components/ModalSheet';
import { validateLine, type LineFields } from '../../domain/lines';
import { parseCentsInput, parseNumberInput } from '../../domain/numberInput';
import { useSheetChoice } from '../../hooks/useSheetChoice';
import { formatCentsInput, formatNumberInput } from '../../utils/format';
import { trimValues } from '../../utils/formValues';
import { PriceField } from './PriceField';

type LineValues = Omit<LineFields, 'qty' | 'unitCents'> & { qty: string; unitCents: string };

function formatLineValues({ desc, qty, unit, unitCents, taxable }: LineFields): LineValues {
  return {
    desc,
    qty: formatNumberInput(qty),
    unit,
    unitCents: formatCentsInput(unitCents),
    taxable,
  };
}

function parseLineValues(values: LineValues): LineFields {
  return {
    ...trimValues(values),
    qty: parseNumberInput(values.qty) ?? NaN,
    unitCents: parseCentsInput(values.unitCents) ?? NaN,
  };
}

interface LineSheetProps extends SheetProps {
  /** Read each time the sheet opens. Start a new line from `blankLine` or a price item. */
  line: LineFields;
  /** Receives valid fields. When it throws, the sheet stays open and shows the error. */
  onSave(line: LineFields): void;
  /** Omitted for a line that is not saved yet. */
  onRemove?(): void;
}

export function LineSheet(props: LineSheetProps): ReactElement {
  const { line, isOpen, onClose, onSave, onRemove } = props;
  const { t } = useTranslation();
  const { choose, onHidden } = useSheetChoice(onClose);
  const form = useForm({ defaultValues: formatLineValues(line) });
  const loadLine = useEffectEvent(() => form.reset(formatLineValues(line)));
  useEffect(() => {
    if (isOpen) {
      loadLine();
    }
  }, [isOpen]);

  function handleSave(values: LineValues): void {
    const fields = parseLineValues(values);
    validateLine(fields);
    onSave(fields);
  }

  return (
    <FormSheet
      title={t(onRemove ? 'jobs.lines.editTitle' : 'jobs.lines.newTitle')}
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      onHidden={onHidden}
      onSave={handleSave}
    >
      <TextField name="desc" label={t('jobs.lines.description')} kind="multiline" />
      <FieldRow>
        <TextField name="qty" label={t('jobs.lines.quantity')} kind="decimal" selectTextOnFocus />
        <TextField name="unit" label={t('jobs.lines.unit')} autoCapitalize="none" />
      </FieldRow>
      <PriceField name="unitCents" label={t('jobs.lines.unitPrice')} />
      <SwitchField name="taxable" label={t('jobs.lines.taxable')} />
      {onRemove && (
        <ActionButton
          title={t('jobs.lines.remove')}
          icon="trash-outline"
          variant="secondary"
          isCompact
          onPress={() => choose(onRemove)}
        />
      )}
    </FormSheet>
  );
}
