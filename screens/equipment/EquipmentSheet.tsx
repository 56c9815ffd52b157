import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import type { SheetProps } from '../../components/ModalSheet';
import type { Job } from '../../domain/jobs/records';
import { showSuccessToast } from '../../utils/toasts';
import { LogFields } from './LogFields';
import { buildBlankLogValues, type LogValues } from './logValues';
import { useSaveLog } from './useSaveLog';
import { WellField } from './VisitFields';

interface EquipmentSheetProps extends SheetProps {
  siteId: string;
  defaultWellId: string;
  defaultJobId: string | null;
  /** The job whose screen opened the sheet. */
  job?: Job;
}

/** Logs an item going into or coming out of a well. */
export function EquipmentSheet(props: EquipmentSheetProps): ReactElement {
  const { siteId, defaultWellId, defaultJobId, job, isOpen, onClose } = props;
  const { t } = useTranslation();
  const saveLog = useSaveLog(siteId);
  const defaultValues = buildBlankLogValues(defaultWellId, defaultJobId);
  const form = useForm({ defaultValues });

  // The default well and job can change while the sheet is closed.
  const resetForm = useEffectEvent(() => form.reset(defaultValues));
  useEffect(() => {
    if (isOpen) {
      resetForm();
    }
  }, [isOpen]);

  function handleSave(values: LogValues): void {
    saveLog(values);
    showSuccessToast(t('equipment.sheet.saved'));
  }

  return (
    <FormSheet
      title={t('equipment.sheet.title')}
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      onSave={handleSave}
    >
      {job?.wellId === null && <WellField siteId={siteId} />}
      <LogFields job={job} />
    </FormSheet>
  );
}
