import type { FeatureStack } from '../../navigation/routes';
import { LoadItemEditor } from './LoadItemEditor';
import { LoadListDetail } from './LoadListDetail';
import { LoadListEditor } from './LoadListEditor';
import { MaintenanceEditor } from './MaintenanceEditor';
import { Mechanics, type ShopPanelName } from './Mechanics';
import { ServiceIntervalEditor } from './ServiceIntervalEditor';
import { ShopOrderDetail } from './ShopOrderDetail';
import { ShopOrderEditor } from './ShopOrderEditor';
import { ToolCheck } from './ToolCheck';
import { TruckDetail } from './TruckDetail';
import { TruckEditor } from './TruckEditor';
import { TruckProblemEditor } from './TruckProblemEditor';
import { TruckToolEditor } from './TruckToolEditor';

/** An editor takes the ID of the record to edit, or the ID of the parent in which to create one. */
export type MechanicRoutes = {
  Mechanics: { panelName: ShopPanelName } | undefined;
  TruckDetail: { truckId: string };
  TruckEditor: { truckId?: string; rejectedId?: string };
  TruckProblemEditor: { truckId: string; rejectedId?: string };
  ServiceIntervalEditor: { intervalId?: string; truckId?: string; rejectedId?: string };
  MaintenanceEditor: {
    entryId?: string;
    truckId?: string;
    intervalId?: string;
    problemId?: string;
    rejectedId?: string;
  };
  TruckToolEditor: { toolId?: string; truckId?: string; rejectedId?: string };
  ToolCheck: { truckId: string };
  LoadListDetail: { jobId: string };
  LoadListEditor: { jobId: string; rejectedId?: string };
  LoadItemEditor: { itemId?: string; jobId?: string; rejectedId?: string };
  ShopOrderDetail: { orderId: string };
  ShopOrderEditor: { orderId?: string; truckId?: string; jobId?: string; rejectedId?: string };
};

export const mechanicStack: FeatureStack = {
  screens: { Mechanics, TruckDetail, LoadListDetail },
  fullScreens: {
    TruckEditor,
    TruckProblemEditor,
    ServiceIntervalEditor,
    MaintenanceEditor,
    TruckToolEditor,
    ToolCheck,
    LoadListEditor,
    LoadItemEditor,
    ShopOrderDetail,
    ShopOrderEditor,
  },
};
