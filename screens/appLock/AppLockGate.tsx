import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LaunchView } from '../../components/LaunchView';
import { ContentHiddenContext } from '../../hooks/useIsContentHidden';
import { loadAppLock } from '../../store/appLock/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { LockOverlay } from './LockOverlay';
import { ReplacePin } from './ReplacePin';
import { Unlock } from './Unlock';
import { useBackgroundTimeout } from './useBackgroundTimeout';

/** Covers `children` while the app is locked. They stay mounted, so that a form keeps its input. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.appLock.status);
  const isInBackground = useBackgroundTimeout();
  const [loadFailure, setLoadFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    dispatch(loadAppLock()).catch(error => setLoadFailure({ error }));
  }, [dispatch]);

  if (loadFailure) {
    // An unreadable keychain must not open the app. The crash screen offers to try again.
    throw loadFailure.error;
  }
  if (status === 'loading') {
    return <LaunchView />;
  }

  const isCovered = status === 'locked' || status === 'needsNewPin';
  // Also hidden in the background, so that no frame of it shows before the lock on return.
  const isHidden = isCovered || (status === 'unlocked' && isInBackground);
  return (
    <View style={layout.fill}>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <LaunchView />
        </View>
      )}
      <ContentHiddenContext value={isHidden}>
        {/* Not collapsable, because a change of view flattening would reparent the native screens. */}
        <View
          collapsable={false}
          aria-hidden={isHidden}
          style={[layout.fill, isHidden && layout.hidden]}
        >
          {children}
        </View>
      </ContentHiddenContext>
      {isCovered && <LockOverlay>{status === 'locked' ? <Unlock /> : <ReplacePin />}</LockOverlay>}
    </View>
  );
}
