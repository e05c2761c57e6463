import { Button } from '../../../shared/components/button.component';
import { Card, Divider } from '../../../shared/components/card.component';
import { StationSign } from '../../../shared/components/station-sign.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { BoardView } from '../hooks/boards.hook';
import { LineStrip } from './line-strip.component';
import { NextTrains } from './next-trains.component';

export function StationCard({ view }: { view: BoardView }) {
  const { t, name } = useWording();
  const { station, board } = view;
  return (
    <Card role="group" aria-label={name(station)}>
      <StationSign station={station} size="heading" />
      <Divider />
      <NextTrains view={view} headed />
      {board?.live &&
        board.strips.map(strip => (
          <LineStrip
            key={strip.lineId}
            strip={strip}
            stationId={station.id}
            positions={board.positions}
            sample={board.sample}
          />
        ))}
      <Button
        look="secondary"
        icon="time-outline"
        label={t('station.timetable')}
        aria-label={t('station.timetableOf', { station: name(station) })}
        onPress={view.openTimetable}
      />
    </Card>
  );
}
