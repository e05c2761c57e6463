import { ActivityIndicator } from 'react-native';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { useColours } from '../../../shared/theme/theme.hook';
import type { NextTrainsView } from '../hooks/station-board.hook';
import { byLeaving, type BoardRow } from '../utils/board.util';
import { BoardNotes } from './board-notes.component';
import { DepartureRow } from './departure-row.component';

interface Props {
  view: NextTrainsView;
  /** Groups the trains by direction, in place of one list by time. */
  headed?: boolean;
}

export function NextTrains({ view: { days, live, board }, headed }: Props) {
  const { t, name, list } = useWording();
  const colours = useColours();
  if (!board) {
    const failure = days.unpublished ? 'unpublished' : 'noTimetable';
    return days.isFetching ? (
      <ActivityIndicator
        color={colours.accent}
        aria-label={t('common.loading')}
      />
    ) : (
      <Text size="label" ink="muted">
        {t(days.isPaused ? 'common.offlineWait' : `station.${failure}`)}
      </Text>
    );
  }
  const draw = (row: BoardRow) => (
    <DepartureRow key={row.key} row={row} tomorrow={row.date > board.today} />
  );
  return (
    <>
      {headed
        ? board.next.map(({ direction, rows }) => (
            <Column key={direction.id} gap="xs">
              <Text size="caption" bold ink="muted">
                {list([
                  direction.line !== null && name(direction.line),
                  t('station.toward', { station: name(direction.toward) }),
                ])}
              </Text>
              {rows.map(draw)}
            </Column>
          ))
        : board.next
            .flatMap(({ rows }) => rows)
            .sort(byLeaving)
            .map(draw)}
      {board.next.length === 0 && (
        <Text size="label" ink="muted">
          {t('station.noMoreTrains')}
        </Text>
      )}
      <BoardNotes
        sample={board.sample}
        liveUnavailable={live.unavailable}
        savedDate={board.savedDate}
      />
    </>
  );
}
