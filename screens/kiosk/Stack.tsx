import type { FeatureStack } from '../../navigation/routes';
import { KioskClock } from './KioskClock';
import { KioskExit } from './KioskExit';
import { KioskHome } from './KioskHome';
import { KioskPin } from './KioskPin';
import { KioskSetup } from './KioskSetup';

export type KioskRoutes = {
  KioskSetup: undefined;
  /** With `memberId`, an owner resets that member's PIN. */
  KioskPin: { memberId: string } | undefined;
  KioskHome: undefined;
  KioskClock: { memberId: string };
  KioskExit: undefined;
};

export const kioskStack: FeatureStack = { fullScreens: { KioskSetup, KioskPin } };

/** The only screens that exist while the device is a kiosk. */
export const kioskModeScreens = { KioskHome, KioskClock, KioskExit };
