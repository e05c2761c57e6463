import type { ZoneOffsets } from '@railticket/contract';
import { View } from 'react-native';
import type { Clock } from '../../../../core/clock.service';
import { Row } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { useTicking } from '../../../../shared/hooks/ticking.hook';
import { radius, space } from '../../../../shared/theme/theme';
import { themedStyles } from '../../../../shared/theme/theme.hook';
import { localMoment, timeSince } from '../../utils/ticket-format.util';
import { FaceText, japanese } from './face-text.component';

interface Props {
  usedAt: string | null;
  zone: ZoneOffsets;
  clock: Clock;
  /** The ticket is good for one ride, so the stamp's age matters. */
  oneRide: boolean;
}

/** A stamp from the morning must not look fresh at night. */
function StampAge({ usedAt, clock }: { usedAt: string; clock: Clock }) {
  const minutes = useTicking(() =>
    Math.floor((clock().nowMs - Date.parse(usedAt)) / 60_000),
  );
  return (
    <FaceText
      size="heading"
      ink="onAccent"
      maxScale={1}
      say={wording => timeSince(minutes, wording)}
    />
  );
}

/** The place for the gate stamp: an empty dashed box, or the stamp with its time. */
export function StampStrip({ usedAt, zone, clock, oneRide }: Props) {
  const styles = useStyles();
  if (!usedAt) {
    return (
      <Row gap="md" style={[styles.strip, styles.empty]} testID="ticket-stamp">
        <Text size="title" ink="warning" maxScale={1} style={styles.whole}>
          {japanese.t('ticket.state.unstamped')}
        </Text>
        <FaceText size="label" bold say={({ t }) => t('ticket.face.tapUse')} />
      </Row>
    );
  }
  const { day, time } = localMoment(usedAt, zone);
  return (
    <Row spread style={[styles.strip, styles.stamped]} testID="ticket-stamp">
      <FaceText
        size={oneRide ? 'body' : 'title'}
        bold
        ink="onAccent"
        maxScale={1}
        say={({ t }) => t('ticket.state.stamped')}
      />
      {oneRide && <StampAge clock={clock} usedAt={usedAt} />}
      <View style={styles.seal}>
        <Text size="caption" bold centred ink="onAccent" maxScale={1}>
          {japanese.date(day, 'short')}
        </Text>
        <Text size="heading" centred ink="onAccent" maxScale={1}>
          {time}
        </Text>
      </View>
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  strip: {
    minHeight: 60,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.inner,
  },
  empty: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.warning,
    backgroundColor: colours.card,
  },
  stamped: { backgroundColor: colours.success },
  whole: { flexShrink: 0 },
  seal: {
    flexShrink: 0,
    paddingHorizontal: space.md,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colours.onAccent,
    transform: [{ rotate: '-6deg' }],
  },
}));
