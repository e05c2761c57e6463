import { useState } from 'react';
import { useStationBoard } from '../../hooks/station-board.hook';
import type { SavedDays } from '../../store/station-cache.slice';
import { boardRows, dayFor, isToCome } from '../../utils/board.util';

export function useTimetableViewModel(stationId: string) {
  const { today, tomorrow, minuteMs, days, live, overdue } =
    useStationBoard(stationId);
  const [chosenDate, setDate] = useState(today);
  const [chosenDirectionId, setDirectionId] = useState<string>();
  const [withEarlier, setWithEarlier] = useState(false);
  const date = chosenDate === tomorrow ? tomorrow : today;

  function pageOf(saved: SavedDays) {
    const { directions, sample, date: savedDate } = dayFor(saved, date);
    const direction =
      directions.find(({ id }) => id === chosenDirectionId) ?? directions[0];
    const all = [
      ...(date === today ? overdue : []),
      ...boardRows(saved, date, live.changes),
    ]
      .filter(row => row.directionId === direction?.id)
      .map(row => ({ row, gone: !isToCome(row, minuteMs) }));
    const rows = withEarlier ? all : all.filter(({ gone }) => !gone);
    return {
      directions,
      direction,
      rows,
      hidesEarlier: rows.length < all.length,
      notes: {
        sample,
        liveUnavailable: live.unavailable,
        savedDate: savedDate === date ? undefined : savedDate,
      },
    };
  }

  return {
    days,
    pageOf,
    dates: { today, tomorrow, chosen: date, choose: setDate },
    chooseDirection: setDirectionId,
    showEarlier: () => setWithEarlier(true),
  };
}
