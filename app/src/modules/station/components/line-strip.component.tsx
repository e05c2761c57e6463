import type { LineStrip as Strip, VehiclePosition } from '@railticket/contract';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../shared/components/icon.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { typeScale } from '../../../shared/theme/theme';
import { useColours } from '../../../shared/theme/theme.hook';
import type { Wording } from '../../../shared/utils/wording.util';
import {
  fitStrip,
  layOutStrip,
  type StripSlot,
  type StripTrain,
} from '../utils/strip.util';
import { trainWords } from '../utils/train-wording.util';
import { STRIP_INSETS, useLineStripStyles } from './line-strip.style';

const MAX_TEXT_SCALE = 1.3;

function describe(slots: StripSlot[], wording: Wording) {
  const { t, name, list } = wording;
  const sentences = slots.flatMap(({ station, trains }) =>
    trains.map(({ position, from, to }) => {
      const { type, bound } = trainWords(position, wording);
      const train = `${type} ${bound}`;
      return list([
        station
          ? t('station.trainAt', { train, station: name(station) })
          : t('station.trainBetween', {
              train,
              from: name(from),
              to: name(to),
            }),
        position.delayMin > 0 &&
          t('station.late', { minutes: position.delayMin }),
      ]);
    }),
  );
  return sentences.join('\n') || t('station.noTrainsNear');
}

function TrainMarker({
  train: { position, rightward },
}: {
  train: StripTrain;
}) {
  const styles = useLineStripStyles();
  const late = position.delayMin > 0;
  return (
    <View style={styles.train}>
      {late && (
        <Text size="caption" bold ink="warning" maxScale={MAX_TEXT_SCALE}>
          +{position.delayMin}
        </Text>
      )}
      <View
        style={[
          styles.marker,
          late && styles.lateMarker,
          !rightward && styles.leftward,
        ]}
      >
        <Icon name="train" size={14} ink="onAccent" />
        <Icon
          name={rightward ? 'caret-forward' : 'caret-back'}
          size={10}
          ink="onAccent"
        />
      </View>
    </View>
  );
}

interface Props {
  strip: Strip;
  stationId: string;
  positions: VehiclePosition[];
  sample: boolean;
}

export function LineStrip({ strip, stationId, positions, sample }: Props) {
  const wording = useWording();
  const { t, name, list } = wording;
  const styles = useLineStripStyles();
  const colour = useColours()[strip.operator];
  const { width, fontScale } = useWindowDimensions();
  const { slots, maxScale } = fitStrip(
    size => layOutStrip(strip, stationId, positions, size),
    name,
    (width - STRIP_INSETS) / typeScale.caption.fontSize,
    Math.min(fontScale, MAX_TEXT_SCALE),
  );
  const empty = slots.every(slot => slot.trains.length === 0);
  const stations = slots.flatMap(slot => slot.station ?? []);
  const track = (drawn: boolean) => (
    <View style={[styles.track, drawn && { backgroundColor: colour }]} />
  );

  return (
    <Column gap="none" style={styles.strip}>
      <Text size="caption" bold ink="muted" style={styles.heading}>
        {list([name(strip.line), sample && t('station.sampleTrains')])}
      </Text>
      <View accessible role="img" aria-label={describe(slots, wording)}>
        {empty && (
          <Text size="caption" ink="muted" style={styles.heading}>
            {t('station.noTrainsNear')}
          </Text>
        )}
        <View style={styles.lane}>
          <View style={styles.margin} />
          {slots.map(({ trains }, index) => (
            <View key={index} style={styles.slot}>
              {trains.map(train => (
                <TrainMarker key={train.position.tripId} train={train} />
              ))}
            </View>
          ))}
          <View style={styles.margin} />
        </View>
        <View style={styles.stations}>
          {stations.map(station => {
            const own = station.id === stationId;
            return (
              <View key={station.id} style={styles.station}>
                <View style={styles.rail}>
                  {track(station !== strip.stations[0])}
                  <View
                    style={[
                      styles.dot,
                      { borderColor: colour },
                      own && styles.ownDot,
                    ]}
                  />
                  {track(station !== strip.stations[strip.stations.length - 1])}
                </View>
                <Text
                  size="caption"
                  centred
                  bold={own}
                  ink={own ? 'text' : 'muted'}
                  maxScale={Math.min(maxScale, MAX_TEXT_SCALE)}
                >
                  {name(station)}
                </Text>
              </View>
            );
          })}
        </View>
      </View>
    </Column>
  );
}
