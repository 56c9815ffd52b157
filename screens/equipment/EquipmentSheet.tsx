import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Form } from '../../components/forms/Form';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import type { Job } from '../../domain/jobs/records';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToggle } from '../../hooks/useToggle';
import { showSuccessToast } from '../../utils/toasts';
import { LogFields } from './LogFields';
import { buildBlankLogValues } from './logValues';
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
  const discardSheet = useToggle();
  const saveLog = useSaveLog(siteId);
  const defaultValues = buildBlankLogValues(defaultWellId, defaultJobId);
  const form = useForm({ defaultValues });
  const { isDirty } = form.formState;

  const resetForm = useEffectEvent(() => form.reset(defaultValues));
  useEffect(() => {
    if (isOpen) {
      resetForm();
    }
  }, [isOpen]);

  const handleSubmit = useFormSubmit(form, values => {
    // A second tap can arrive while the sheet is still sliding away.
    if (isOpen) {
      saveLog(values);
      onClose();
      showSuccessToast(t('equipment.sheet.saved'));
    }
  });

  return (
    <Form form={form}>
      <ModalSheet
        title={t('equipment.sheet.title')}
        isOpen={isOpen}
        onClose={isDirty ? discardSheet.open : onClose}
        footer={
          <>
            <SubmitButton title={t('common.save')} onPress={handleSubmit} />
            <ConfirmSheet
              title={t('common.unsavedChanges.title')}
              message={t('common.unsavedChanges.message')}
              confirmTitle={t('common.discard')}
              cancelTitle={t('common.unsavedChanges.keepEditing')}
              isDestructive
              isOpen={discardSheet.isOpen}
              onClose={discardSheet.close}
              onConfirm={onClose}
            />
          </>
        }
      >
        {job?.wellId === null && <WellField siteId={siteId} />}
        <LogFields job={job} />
      </ModalSheet>
    </Form>
  );
}
