import {
  listBoards,
  listDepartures,
  listPositions,
} from '@railticket/contract';
import { send } from '../../../core/api.service';
import { dispatch, select } from '../../../core/store-access.service';
import {
  boardsLoaded,
  dayLoaded,
  selectSavedTimetable,
} from '../store/station-cache.slice';
import { confirmedDay } from '../utils/saved-timetable.util';

export async function loadBoards(detailed: boolean, signal: AbortSignal) {
  const query = detailed ? { detailed } : {};
  const { boards } = await send(listBoards, { query });
  // A read that an edit has overtaken would bring the old list back.
  if (!signal.aborted) {
    dispatch(boardsLoaded(boards));
  }
  return boards;
}

export const loadLive = (id: string) => send(listPositions, { params: { id } });

export const loadPlannedDay = (id: string, date: string) =>
  send(listDepartures, { params: { id }, query: { date, planned: true } });

/** Saves the timetables of these dates. One by one, since a day often serves for the next too. */
export async function saveDays(stationId: string, dates: string[]) {
  for (const date of dates) {
    const saved = select(state => selectSavedTimetable(state, stationId));
    if (!confirmedDay(saved, date)) {
      dispatch(dayLoaded(await loadPlannedDay(stationId, date)));
    }
  }
  return dates;
}
