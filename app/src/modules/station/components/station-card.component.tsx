import type { StationLabel } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../shared/components/button.component';
import { Card, Divider } from '../../../shared/components/card.component';
import { StationSign } from '../../../shared/components/station-sign.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { useNextTrains } from '../hooks/station-board.hook';
import { LineStrip } from './line-strip.component';
import { NextTrains } from './next-trains.component';

const TRAINS_PER_DIRECTION = 2;

export function StationCard({ station }: { station: StationLabel }) {
  const { t, name } = useWording();
  const navigation = useNavigation();
  const view = useNextTrains(station.id, TRAINS_PER_DIRECTION);
  const { board } = view;
  const { positions } = view.live;
  return (
    <Card role="group" aria-label={name(station)}>
      <StationSign station={station} size="heading" />
      <Divider />
      <NextTrains view={view} headed />
      {positions &&
        board?.strips.map(strip => (
          <LineStrip
            key={strip.lineId}
            strip={strip}
            stationId={station.id}
            positions={positions}
            sample={board.sample}
          />
        ))}
      <Button
        look="secondary"
        icon="time-outline"
        label={t('station.timetable')}
        aria-label={t('station.timetableOf', { station: name(station) })}
        onPress={() => navigation.navigate('Timetable', { station })}
      />
    </Card>
  );
}
