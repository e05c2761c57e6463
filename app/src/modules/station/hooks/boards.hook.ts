import type { StationLabel } from '@railticket/contract';
import {
  addDays,
  startOfLocalDay,
  trainsPerDirection,
} from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useMyStations } from '../repositories/my-station.repository';
import { stationKeys } from '../repositories/station-keys.constant';
import { loadBoards } from '../repositories/timetable.repository';
import { savedBoard, type ShownBoard } from '../utils/saved-board.util';
import { useBoardClock } from './board-clock.hook';
import { useLiveQuery } from './live-query.hook';
import { useSavedTimetables } from './saved-timetables.hook';

export interface BoardView {
  station: StationLabel;
  /** The server's, or else made from the saved timetable. */
  board: ShownBoard | undefined;
  /** How the call for the server's board stands. */
  link: 'answered' | 'awaited' | 'offline' | 'failed';
  tomorrowStartsAt: number;
  openTimetable: () => void;
}

/** The rider's stations with their next trains, from one call. */
export function useBoards({ detailed }: { detailed: boolean }) {
  const navigation = useNavigation();
  const clock = useBoardClock();
  const tomorrow = addDays(clock.today, 1);
  const stations = useMyStations();
  const { reply, awaited, progress } = useLiveQuery(
    stationKeys.boards(detailed),
    signal => loadBoards(detailed, signal),
  );
  const answerFor = ({ id }: StationLabel) =>
    reply?.find(
      board => board.station.id === id && board.timetable !== 'unavailable',
    );
  const timetables = useSavedTimetables(
    (stations ?? []).map(station => ({
      stationId: station.id,
      // The board names each date's pattern, which the phone usually has already.
      dates: [clock.today, tomorrow].filter(
        date => answerFor(station)?.patterns[date],
      ),
    })),
  );
  const unanswered = awaited
    ? 'awaited'
    : progress.isPaused
      ? 'offline'
      : 'failed';

  const data = stations?.map((station, index): BoardView => {
    const answer = answerFor(station);
    const { saved } = timetables[index]!;
    return {
      station,
      board: answer ?? savedBoard(saved, clock, trainsPerDirection(detailed)),
      link: answer ? 'answered' : unanswered,
      tomorrowStartsAt: startOfLocalDay(tomorrow, clock.zone),
      openTimetable: () =>
        navigation.navigate('Timetable', { stationId: station.id }),
    };
  });
  return { ...progress, data };
}
