import { DAY_COLOURS, type TicketFace } from '@railticket/contract';
import { daysBetween, localTime } from '@railticket/rules';
import { StyleSheet, View } from 'react-native';
import { readClock } from '../../../../core/clock.service';
import { Column, Row } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { useClockValue } from '../../../../shared/hooks/clock.hook';
import { dayColours, space } from '../../../../shared/theme/theme';
import { loadLater } from '../../../../shared/utils/load-later.util';
import { useFittedType } from '../../hooks/fitted-type.hook';
import { FACE_MAX_SCALE, FaceText, japanese } from './face-text.component';

// The animation library is most of this screen's code, so the face does not wait for it.
const BandStripes = loadLater(() => import('./band-stripes.component'));

function LiveClock({ zone, ink }: Pick<TicketFace, 'zone'> & { ink: string }) {
  const time = useClockValue(() => localTime(readClock().nowMs, zone));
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
export function LiveBand({ face, today }: { face: TicketFace; today: string }) {
  const index = face.colours[daysBetween(face.validFrom, today)];
  // A later server may know more colours than this release.
  const colour = DAY_COLOURS[index ?? -1];
  const { deep, bright, ink } = dayColours[colour?.id ?? 'blue'];
  const caption = { maxScale: FACE_MAX_SCALE, style: { color: ink } };
  return (
    <View style={{ backgroundColor: deep }}>
      <Row spread style={styles.plate}>
        <Column gap="none">
          <Text size="label" bold {...caption}>
            {japanese.date(today)}
          </Text>
          <LiveClock zone={face.zone} ink={ink} />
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
        <BandStripes deep={deep} bright={bright} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  clock: { fontVariant: ['tabular-nums'] },
  colour: { alignItems: 'center', flexShrink: 1 },
  stripes: { height: 32, overflow: 'hidden' },
});
