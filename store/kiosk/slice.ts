import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { KioskRoster, QueuedClockEvent } from '../../domain/kiosk/roster';

export interface KioskState {
  /** `null` until the first sync. */
  roster: KioskRoster | null;
  /** The events that the server has not recorded, oldest first. */
  events: QueuedClockEvent[];
}

const initialState: KioskState = { roster: null, events: [] };

export const kioskSlice = createSlice({
  name: 'kiosk',
  initialState,
  reducers: {
    kioskChanged: (state, action: PayloadAction<Partial<KioskState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectKioskMember: (state, memberId: string) =>
      state.roster?.members.find(member => member.id === memberId),
  },
});

export const { kioskChanged } = kioskSlice.actions;
export const { selectKioskMember } = kioskSlice.selectors;
