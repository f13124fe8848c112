import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getLocalDate} from '../../lib/time/localDate';
import type {LocalDate} from '../../models/localDate';
import type {Clock} from '../../services/system';
import type {RootState} from '../storeTypes';

/** The time at minute resolution, for display and for the date. */
export interface ClockState {
  nowMs: number;
  utcOffsetMin: number;
  today: LocalDate;
}

export function readClock(clock: Clock): ClockState {
  const nowMs = clock.getNowMs();
  const utcOffsetMin = clock.getUtcOffsetMin(nowMs);
  return {nowMs, utcOffsetMin, today: getLocalDate(nowMs, utcOffsetMin)};
}

const initialState: ClockState = {
  nowMs: 0,
  utcOffsetMin: 0,
  today: getLocalDate(0, 0),
};

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockTicked: (_, action: PayloadAction<ClockState>) => action.payload,
  },
});

export const {clockTicked} = clockSlice.actions;

export const selectToday = (state: RootState): LocalDate => state.clock.today;
export const selectClock = (state: RootState): ClockState => state.clock;
