import type { FeatureStack } from '../../navigation/routes';
import { AppLockPin } from '../appLock/AppLockPin';
import { AppLockSettings } from '../appLock/AppLockSettings';
import { FeedbackEditor } from './FeedbackEditor';
import { ProfileEditor } from './ProfileEditor';
import { Settings } from './Settings';

export type SettingsRoutes = {
  Settings: undefined;
  ProfileEditor: { rejectedId?: string };
  FeedbackEditor: { rejectedId?: string };
  AppLockSettings: undefined;
  AppLockPin: { action: 'turnOn' | 'changePin' | 'turnOff' };
};

export const settingsStack: FeatureStack = {
  screens: { Settings, AppLockSettings },
  fullScreens: { ProfileEditor, FeedbackEditor, AppLockPin },
};
