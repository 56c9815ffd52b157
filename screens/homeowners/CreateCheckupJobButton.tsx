import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { customerText } from '../../i18n/customerText';
import { useAppNavigation } from '../../navigation/routes';
import { usePlatform } from '../../store/hooks';

/** Opens the new job, where it gets its day and crew. */
export function CreateCheckupJobButton({ wellId }: { wellId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const { generateId } = usePlatform();

  function handlePress(): void {
    const input = { id: generateId(), wellId, title: customerText.jobTitles.checkup };
    if (submit({ type: 'createCheckupJob', input })) {
      navigation.navigate('JobDetail', { jobId: input.id });
    }
  }

  return (
    <ActionButton
      title={t('homeowners.care.createJob')}
      variant="secondary"
      isCompact
      onPress={handlePress}
    />
  );
}
