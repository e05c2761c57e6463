import type { LineStrip as Strip, VehiclePosition } from '@railticket/contract';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../shared/components/icon.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { useColours } from '../../../shared/theme/theme.hook';
import type { Wording } from '../../../shared/utils/wording.util';
import {
  layOutStrip,
  type StripSlot,
  type StripTrain,
} from '../utils/strip.util';
import { trainWords } from '../utils/train-wording.util';
import { useLineStripStyles } from './line-strip.style';

const MAX_TEXT_SCALE = 1.3;
/** The screen width at which five names fit side by side. */
const WIDTH_FOR_FIVE = { ja: 320, en: 375 };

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
  const { t, name, list, language } = wording;
  const styles = useLineStripStyles();
  const colour = useColours()[strip.operator];
  const { width, fontScale } = useWindowDimensions();
  const roomy =
    width / Math.min(fontScale, MAX_TEXT_SCALE) >= WIDTH_FOR_FIVE[language];
  const slots = layOutStrip(strip, stationId, positions, roomy ? 5 : 3);
  const stations = slots.flatMap(slot => slot.station ?? []);
  const track = (drawn: boolean) => (
    <View style={[styles.track, drawn && { backgroundColor: colour }]} />
  );

  return (
    <Column gap="none">
      <Text size="caption" bold ink="muted">
        {list([name(strip.line), sample && t('station.sampleTrains')])}
      </Text>
      <View
        accessible
        role="img"
        aria-label={describe(slots, wording)}
        style={styles.strip}
      >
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
                  maxScale={MAX_TEXT_SCALE}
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
