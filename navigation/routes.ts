import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountingRoutes } from '../screens/accounting/Stack';
import type { AuthRoutes } from '../screens/auth/Stack';
import type { BillingRoutes } from '../screens/billing/Stack';
import type { BoardRoutes } from '../screens/board/Stack';
import type { BrandRoutes } from '../screens/brands/Stack';
import type { CrewRoutes } from '../screens/crews/Stack';
import type { CustomerRoutes } from '../screens/customers/Stack';
import type { EquipmentRoutes } from '../screens/equipment/Stack';
import type { HomeownerRoutes } from '../screens/homeowners/Stack';
import type { ImportRoutes } from '../screens/imports/Stack';
import type { JobRoutes } from '../screens/jobs/Stack';
import type { KioskRoutes } from '../screens/kiosk/Stack';
import type { MechanicRoutes } from '../screens/mechanics/Stack';
import type { MoreRoutes } from '../screens/more/Stack';
import type { PaymentRoutes } from '../screens/payments/Stack';
import type { SecurityRoutes } from '../screens/security/Stack';
import type { SettingsRoutes } from '../screens/settings/Stack';
import type { SetupRoutes } from '../screens/setup/Stack';
import type { SizingRoutes } from '../screens/sizing/Stack';
import type { SyncRoutes } from '../screens/sync/Stack';
import type { TeamRoutes } from '../screens/team/Stack';
import type { TimeRoutes } from '../screens/time/Stack';
import type { TodayRoutes } from '../screens/today/Stack';
import type { WellTestRoutes } from '../screens/wellTests/Stack';

/** The parameters of every screen. They carry IDs, never records. */
export type Routes = AuthRoutes &
  CustomerRoutes &
  MoreRoutes &
  SetupRoutes &
  SizingRoutes &
  SyncRoutes &
  TodayRoutes &
  JobRoutes &
  CrewRoutes &
  BoardRoutes &
  EquipmentRoutes &
  TeamRoutes &
  SecurityRoutes &
  BrandRoutes &
  SettingsRoutes &
  BillingRoutes &
  PaymentRoutes &
  TimeRoutes &
  KioskRoutes &
  WellTestRoutes &
  HomeownerRoutes &
  MechanicRoutes &
  ImportRoutes &
  AccountingRoutes;

export type AppNavigation = NativeStackNavigationProp<Routes>;

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

type ScreenComponents = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

/** The screens of one feature. Every tab can push them, so Back returns to where the user was. */
export interface FeatureStack {
  /** Shown above the tab bar. */
  screens?: ScreenComponents;
  /** Editors and other screens with a pinned action, which hide the tab bar. */
  fullScreens?: ScreenComponents;
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
