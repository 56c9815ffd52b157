import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate } from '../domain/calendar';
import type { PushMessage } from '../domain/crews/pushMessage';
import { joinDetails } from '../domain/format';
import { i18n } from '../i18n';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectAppStage, selectCompany } from '../store/session/selectors';
import { startLiveUpdates } from '../store/sync/liveUpdates';
import { syncRequested } from '../store/sync/slice';
import type { AppThunk } from '../store/types';
import { formatDate } from '../utils/format';
import { showNotificationToast } from '../utils/toasts';

function showAssignment({ jobTitle, date, isEmergency }: PushMessage): AppThunk {
  return (_dispatch, getState) => {
    const today = toCalendarDate(new Date().toISOString(), selectCompany(getState()).timeZone);
    const job = joinDetails(jobTitle, date && formatDate(date, today));
    showNotificationToast(
      i18n.t(isEmergency ? 'crews.emergencyAssigned' : 'crews.jobAssigned', { job }),
    );
  };
}

/** Syncs when the app returns to the foreground, and receives live updates while it is there. */
export function useSyncOnForeground(): void {
  const dispatch = useAppDispatch();
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  const canReceive = useAppSelector(
    state => selectAppStage(state) === 'ready' && state.sync.isConnected,
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      setIsForeground(appState !== 'background');
      if (appState === 'active') {
        dispatch(syncRequested());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(
    () =>
      isForeground && canReceive
        ? dispatch(startLiveUpdates(message => dispatch(showAssignment(message))))
        : undefined,
    [dispatch, isForeground, canReceive],
  );
}
