import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPad } from '../../components/PinPad';
import type { KioskMember } from '../../domain/kiosk/roster';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../store/hooks';
import { verifyKioskPin } from '../../store/kiosk/pins';

interface MemberPinPadProps {
  member: KioskMember;
  title: string;
  onVerified(): Promise<void> | void;
}

export function MemberPinPad({ member, title, onVerified }: MemberPinPadProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [refusalText, setRefusalText] = useState<string | null>(null);
  const request = useRequest(async (pin: string) => {
    setRefusalText(null);
    const result = await dispatch(verifyKioskPin(member.id, pin));
    if (result.outcome === 'accepted') {
      await onVerified();
    } else if (result.outcome === 'wrong') {
      setRefusalText(t('appLock.wrongPin', { count: result.remainingAttempts }));
    } else if (result.outcome === 'lockedOut') {
      setRefusalText(t('kiosk.lockedOut', { count: result.minutes }));
    }
  });
  return (
    <PinPad
      title={title}
      hint={request.isPending ? t('kiosk.checkingPin') : member.name}
      errorText={request.errorText ?? refusalText}
      isBusy={request.isPending}
      onSubmit={request.run}
    />
  );
}
