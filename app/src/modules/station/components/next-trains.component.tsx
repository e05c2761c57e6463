import type { BoardTrain } from '@railticket/contract';
import { departureKey } from '@railticket/rules';
import { ActivityIndicator } from 'react-native';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { useColours } from '../../../shared/theme/theme.hook';
import type { BoardView } from '../hooks/boards.hook';
import { directionWords } from '../utils/train-wording.util';
import { BoardNotes } from './board-notes.component';
import { DepartureRow } from './departure-row.component';

const NO_TRAINS = {
  current: 'station.noMoreTrains',
  none: 'station.noCurrent',
  unpublished: 'station.unpublished',
  unavailable: 'station.noTimetable',
} as const;

interface Props {
  view: BoardView;
  /** Groups the trains by direction, in place of one list by time. */
  headed?: boolean;
}

export function NextTrains({ view, headed }: Props) {
  const wording = useWording();
  const { t, name, list } = wording;
  const colours = useColours();
  const { board, link, tomorrowStartsAt } = view;
  if (!board) {
    return link === 'awaited' ? (
      <ActivityIndicator
        color={colours.accent}
        aria-label={t('common.loading')}
      />
    ) : (
      <Text size="label" ink="muted">
        {t(link === 'offline' ? 'common.offlineWait' : NO_TRAINS.unavailable)}
      </Text>
    );
  }
  const { trains, timetable } = board;
  const draw = (train: BoardTrain) => (
    <DepartureRow
      key={departureKey(train)}
      train={train}
      dayLabel={
        Date.parse(train.departsAt) >= tomorrowStartsAt
          ? t('station.tomorrow')
          : undefined
      }
    />
  );
  const groups = board.directions
    .map(direction => ({
      direction,
      rows: trains.filter(train => train.directionId === direction.id),
    }))
    .filter(({ rows }) => rows.length > 0);
  return (
    <>
      {(trains.length === 0 || timetable === 'none') && (
        <Text size="label" ink="muted">
          {t(NO_TRAINS[timetable])}
        </Text>
      )}
      {headed
        ? groups.map(({ direction, rows }) => (
            <Column key={direction.id} gap="xs">
              <Text size="caption" bold ink="muted">
                {list([
                  direction.line !== null && name(direction.line),
                  directionWords(direction, wording),
                ])}
              </Text>
              {rows.map(draw)}
            </Column>
          ))
        : trains.map(draw)}
      <BoardNotes
        sample={board.sample}
        liveUnavailable={
          timetable === 'current' && !board.live && link !== 'awaited'
        }
        savedDate={board.savedDate}
      />
    </>
  );
}
