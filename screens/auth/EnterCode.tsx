import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { completeSignIn } from '../../store/session/actions';
import { ChallengeStep } from './ChallengeStep';

export function EnterCode({ route }: ScreenProps<'EnterCode'>): ReactElement {
  const { challenge } = route.params;
  const { challengeToken } = challenge;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return (
    <ChallengeStep
      challenge={challenge}
      onCode={code => dispatch(completeSignIn(challengeToken, code))}
    >
      <ActionButton
        title={t('auth.recovery.link')}
        variant="plain"
        onPress={() => navigation.navigate('EnterRecoveryCode', { challengeToken })}
      />
    </ChallengeStep>
  );
}
