import dayjs from 'dayjs';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useThemeMode } from '../hooks/useThemedStyles';
import { usePlatform } from '../store/hooks';
import { ActionButton } from './ActionButton';
import { ModalSheet, type SheetProps } from './ModalSheet';

const textFormats = { date: 'YYYY-MM-DD', time: 'HH:mm' };

interface DateTimeSheetProps extends SheetProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`. No time zone is involved, so the text comes back unchanged. */
  value: string;
  onSelect(value: string): void;
}

export function DateTimeSheet(props: DateTimeSheetProps): ReactElement | null {
  const { title, mode, value, isOpen, onClose, onSelect } = props;
  const { t } = useTranslation();
  const theme = useThemeMode();
  const { presentation, Picker } = usePlatform().dateTimePicker;
  const [draft, setDraft] = useState<Date | null>(null);
  const initialDate = useMemo(
    () => dayjs(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`).toDate(),
    [mode, value],
  );

  function handleSelect(date: Date): void {
    onClose();
    onSelect(dayjs(date).format(textFormats[mode]));
  }

  if (presentation === 'dialog') {
    return isOpen ? (
      <Picker
        mode={mode}
        value={initialDate}
        theme={theme}
        onChange={handleSelect}
        onDismiss={onClose}
      />
    ) : null;
  }
  return (
    <ModalSheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      onHidden={() => setDraft(null)}
      footer={
        <ActionButton title={t('common.done')} onPress={() => handleSelect(draft ?? initialDate)} />
      }
    >
      <Picker
        mode={mode}
        value={draft ?? initialDate}
        theme={theme}
        onChange={setDraft}
        onDismiss={onClose}
      />
    </ModalSheet>
  );
}
