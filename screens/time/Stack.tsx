import type { CalendarDate } from '../../domain/calendar';
import type { FeatureStack } from '../../navigation/routes';
import { MemberTime, MyTime } from './MemberTime';
import { NewPieceEntry } from './NewPieceEntry';
import { PieceEntryDetail } from './PieceEntryDetail';
import { PieceEntryEditor } from './PieceEntryEditor';
import { PieceKindEditor } from './PieceKindEditor';
import { PieceRates } from './PieceRates';
import { ShiftDetail } from './ShiftDetail';
import { ShiftEditor } from './ShiftEditor';
import { TimeExport } from './TimeExport';
import { Timesheets } from './Timesheets';

export type TimeRoutes = {
  MyTime: undefined;
  MemberTime: { memberId: string; weekStart: CalendarDate };
  Timesheets: undefined;
  TimeExport: { weekStart: CalendarDate };
  ShiftDetail: { shiftId: string };
  ShiftEditor: { shiftId?: string; memberId?: string; date?: CalendarDate; rejectedId?: string };
  NewPieceEntry: { jobId: string; rejectedId?: string };
  PieceEntryDetail: { pieceEntryId: string };
  PieceEntryEditor: { pieceEntryId: string; rejectedId?: string };
  PieceRates: undefined;
  PieceKindEditor: { pieceKindId?: string; rejectedId?: string };
};

export const timeStack: FeatureStack = {
  screens: { MyTime, MemberTime, Timesheets, ShiftDetail, PieceEntryDetail, PieceRates },
  fullScreens: { TimeExport, ShiftEditor, NewPieceEntry, PieceEntryEditor, PieceKindEditor },
};
