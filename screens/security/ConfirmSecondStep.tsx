import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { showSuccessToast } from '../../utils/toasts';
import { ChallengeStep } from '../auth/ChallengeStep';

export function ConfirmSecondStep({ route }: ScreenProps<'ConfirmSecondStep'>): ReactElement {
  const { challenge } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();

  async function handleCode(code: string): Promise<void> {
    const body = { challengeToken: challenge.challengeToken, code };
    await api.post('/account/second-step/confirm', { body });
    showSuccessToast(t('security.secondStep.changed'));
    navigation.popTo('AccountSecurity');
  }

  return <ChallengeStep challenge={challenge} onCode={handleCode} />;
}
