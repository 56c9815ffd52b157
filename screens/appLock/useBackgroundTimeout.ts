import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { hasLockTimeoutExpired, type ClockReading } from '../../domain/appLock';
import { lockTimeoutExpired } from '../../store/appLock/slice';
import { useAppDispatch } from '../../store/hooks';

function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** Locks the app when it returns after the timeout. Returns whether it is in the background. */
export function useBackgroundTimeout(): boolean {
  const dispatch = useAppDispatch();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    let leftAt: ClockReading | null = null;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        leftAt ??= readClocks();
        setIsInBackground(true);
      } else if (appState === 'active') {
        if (leftAt && hasLockTimeoutExpired(leftAt, readClocks())) {
          dispatch(lockTimeoutExpired());
        }
        leftAt = null;
        setIsInBackground(false);
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  return isInBackground;
}
