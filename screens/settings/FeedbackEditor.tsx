import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { appVersion } from '../../constants/appVersion';
import { useRejectedInput } from '../../hooks/useRejectedInput';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { selectIsOffline } from '../../store/sync/slice';
import { showSuccessToast } from '../../utils/toasts';
import { FeedbackPhotosField } from './FeedbackPhotosField';

interface FeedbackValues {
  message: string;
  photoFileIds: string[];
}

export function FeedbackEditor({ route }: ScreenProps<'FeedbackEditor'>): ReactElement {
  const { rejectedId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateId, deviceName } = usePlatform();
  const isOffline = useAppSelector(selectIsOffline);
  const rejectedInput = useRejectedInput<'sendFeedback'>(rejectedId);
  const form = useForm<FeedbackValues>({
    defaultValues: {
      message: rejectedInput?.message ?? '',
      photoFileIds: rejectedInput?.photoFileIds ?? [],
    },
  });

  function handleSave({ message, photoFileIds }: FeedbackValues): void {
    const id = rejectedInput?.id ?? generateId();
    const input = { id, message: message.trim(), photoFileIds, appVersion, deviceName };
    dispatch(submitMutations([{ type: 'sendFeedback', input }], rejectedId));
    showSuccessToast(t(isOffline ? 'sync.failures.unreachable' : 'settings.feedback.sent'));
  }

  return (
    <FormScreen
      title={t('settings.feedback.title')}
      form={form}
      submitTitle={t('settings.feedback.send')}
      onSave={handleSave}
    >
      <TextField
        name="message"
        label={t('settings.feedback.message')}
        placeholder={t('settings.feedback.messagePlaceholder')}
        kind="multiline"
        numberOfLines={6}
      />
      <FeedbackPhotosField />
      <Notice tone="neutral" text={t('settings.feedback.disclosure')} />
    </FormScreen>
  );
}
