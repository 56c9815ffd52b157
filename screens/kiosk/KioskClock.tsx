import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ErrorNotice } from '../../components/Notice';
import {
  resolveOpenShift,
  type KioskMember,
  type QueuedClockEvent,
} from '../../domain/kiosk/roster';
import { useRequest } from '../../hooks/useRequest';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { queueClockEvent } from '../../store/kiosk/actions';
import { selectKioskMember } from '../../store/kiosk/slice';
import { formatClock } from './formatClock';
import { KioskStep } from './KioskStep';
import { MemberPinPad } from './MemberPinPad';

const offerTimeoutMs = 20_000;
const confirmationTimeoutMs = 3000;

function BackToNamesButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionButton
      title={t('kiosk.backToNames')}
      variant="secondary"
      onPress={() => navigation.popTo('KioskHome')}
    />
  );
}

function ClockOffer({ member, timeZone }: { member: KioskMember; timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const events = useAppSelector(state => state.kiosk.events);
  const [event, setEvent] = useState<QueuedClockEvent | null>(null);
  const request = useRequest(() => setEvent(dispatch(queueClockEvent(member))));
  const openShift = resolveOpenShift(member, events);

  if (event) {
    return (
      <KioskStep timeoutMs={confirmationTimeoutMs}>
        <ListPlaceholder
          icon="checkmark"
          title={t(`kiosk.recorded.${event.direction}`, formatClock(event.at, timeZone))}
          message={member.name}
        >
          <BackToNamesButton />
        </ListPlaceholder>
      </KioskStep>
    );
  }
  return (
    <KioskStep timeoutMs={offerTimeoutMs}>
      <ListPlaceholder
        icon="time-outline"
        title={member.name}
        message={
          openShift
            ? t('kiosk.offer.clockedIn', formatClock(openShift.inAt, timeZone))
            : t('kiosk.offer.notClockedIn')
        }
      >
        <ErrorNotice text={request.errorText} />
        <ActionButton
          title={t(openShift ? 'kiosk.offer.out' : 'kiosk.offer.in')}
          icon={openShift ? 'log-out-outline' : 'log-in-outline'}
          onPress={request.run}
        />
        <BackToNamesButton />
      </ListPlaceholder>
    </KioskStep>
  );
}

export function KioskClock({ route }: ScreenProps<'KioskClock'>): ReactElement {
  const { t } = useTranslation();
  const roster = useAppSelector(state => state.kiosk.roster);
  const member = useAppSelector(state => selectKioskMember(state, route.params.memberId));
  const [isVerified, setIsVerified] = useState(false);

  if (!roster || !member?.pin) {
    const reason = member ? 'needsPin' : 'removed';
    return (
      <KioskStep>
        <ListPlaceholder
          icon="keypad-outline"
          title={t(`kiosk.${reason}.title`)}
          message={t(`kiosk.${reason}.message`)}
        >
          <BackToNamesButton />
        </ListPlaceholder>
      </KioskStep>
    );
  }
  return isVerified ? (
    <ClockOffer member={member} timeZone={roster.timeZone} />
  ) : (
    <KioskStep>
      <MemberPinPad
        member={member}
        title={t('kiosk.enterPin')}
        onVerified={() => setIsVerified(true)}
      />
    </KioskStep>
  );
}
