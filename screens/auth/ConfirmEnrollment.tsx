import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useApi, useAppDispatch, usePlatform } from '../../store/hooks';
import { startSession } from '../../store/session/actions';
import type { Session } from '../../store/session/sessionStorage';
import { NewRecoveryCodes } from '../security/NewRecoveryCodes';
import { ChallengeStep } from './ChallengeStep';

/** Verifies a newly chosen second step, and shows the recovery codes before the session starts. */
export function ConfirmEnrollment({ route }: ScreenProps<'ConfirmEnrollment'>): ReactElement {
  const { challenge } = route.params;
  const api = useApi();
  const dispatch = useAppDispatch();
  const { deviceName } = usePlatform();
  const [result, setResult] = useState<{ session: Session; codes: string[] } | null>(null);

  // Going back would discard the codes, and the previous screen's challenge is used up.
  usePreventRemove(result !== null, () => undefined);

  async function handleCode(code: string): Promise<void> {
    const body = { challengeToken: challenge.challengeToken, code, deviceName };
    const { recoveryCodes = [], ...session } = await api.post('/auth/verify', { body });
    setResult({ session, codes: recoveryCodes });
  }

  return result ? (
    <NewRecoveryCodes codes={result.codes} onSaved={() => dispatch(startSession(result.session))} />
  ) : (
    <ChallengeStep challenge={challenge} onCode={handleCode} />
  );
}
