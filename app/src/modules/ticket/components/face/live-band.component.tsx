import {
  DAY_COLOURS,
  type TicketFace,
  type ZoneOffsets,
} from '@railticket/contract';
import { colourOn, localTime } from '@railticket/rules';
import { StyleSheet, View } from 'react-native';
import type { Clock } from '../../../../core/clock.service';
import { Column, Row } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { useTicking } from '../../../../shared/hooks/ticking.hook';
import { dayColours, noDayColour, space } from '../../../../shared/theme/theme';
import { useFittedType } from '../../hooks/fitted-type.hook';
import { BandStripes } from './band-stripes.component';
import { FACE_MAX_SCALE, FaceText, japanese } from './face-text.component';

interface Props {
  face: TicketFace;
  today: string;
  clock: Clock;
  moving: boolean;
}

function LiveClock({
  clock,
  zone,
  ink,
}: {
  clock: Clock;
  zone: ZoneOffsets;
  ink: string;
}) {
  const time = useTicking(() => localTime(clock().nowMs, zone));
  const fitted = useFittedType();
  return (
    <Text
      testID="ticket-clock"
      role="timer"
      bold
      maxScale={1}
      style={[styles.clock, fitted(40), { color: ink }]}
    >
      {time}
    </Text>
  );
}

/** What a picture cannot copy: the running clock, today's colour and the moving stripes. */
export function LiveBand({ face, today, clock, moving }: Props) {
  // A later server may know more colours than this release.
  const colour = DAY_COLOURS[colourOn(face, today) ?? -1];
  const { deep, bright, ink } = colour ? dayColours[colour.id] : noDayColour;
  const caption = { maxScale: FACE_MAX_SCALE, style: { color: ink } };
  return (
    <View style={{ backgroundColor: deep }}>
      <Row spread style={styles.plate}>
        <Column gap="none">
          <Text size="label" bold {...caption}>
            {japanese.date(today)}
          </Text>
          <LiveClock clock={clock} zone={face.zone} ink={ink} />
        </Column>
        {colour && (
          <Column gap="none" style={styles.colour} testID="ticket-colour">
            <Text size="caption" {...caption}>
              {japanese.t('ticket.face.colour')}
            </Text>
            <FaceText
              size="heading"
              centred
              maxScale={1}
              colour={ink}
              say={({ name }) => name(colour)}
            />
          </Column>
        )}
      </Row>
      <View style={styles.stripes}>
        <BandStripes deep={deep} bright={bright} moving={moving} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  clock: { fontVariant: ['tabular-nums'] },
  colour: { alignItems: 'center', flexShrink: 1 },
  stripes: { height: 28, overflow: 'hidden' },
});
