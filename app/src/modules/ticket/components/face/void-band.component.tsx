import { StyleSheet } from 'react-native';
import { Icon } from '../../../../shared/components/icon.component';
import { Column, Row } from '../../../../shared/components/stack.component';
import { space } from '../../../../shared/theme/theme';
import { useColours } from '../../../../shared/theme/theme.hook';
import type { VoidState } from '../../utils/ticket-state.util';
import { FaceText } from './face-text.component';

/** Stands where the live band would: grey, still, and without a clock. */
export function VoidBand({ state }: { state: VoidState }) {
  const { card, muted } = useColours();
  return (
    <Row
      gap="md"
      style={[styles.band, { backgroundColor: muted }]}
      testID="ticket-void"
    >
      <Icon name="close-circle" size={44} ink="onAccent" />
      <Column grow gap="xs">
        <FaceText
          size="title"
          maxScale={1}
          colour={card}
          say={({ t }) => t(`ticket.state.${state}`)}
        />
        <FaceText
          size="label"
          bold
          colour={card}
          say={({ t }) => t('ticket.face.notForTravel')}
        />
      </Column>
    </Row>
  );
}

/** Paid for and waiting. It has no clock and no colour, so it cannot pass for a live band. */
export function UpcomingBand({ validFrom }: { validFrom: string }) {
  return (
    <Row gap="md" style={styles.band} testID="ticket-upcoming">
      <Icon name="calendar" size={36} ink="accent" />
      <Column grow gap="none">
        <FaceText
          size="heading"
          ink="accent"
          say={({ t, date }) =>
            t('ticket.face.startsOn', { date: date(validFrom) })
          }
        />
        <FaceText size="label" say={({ t }) => t('ticket.face.notBefore')} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  band: { paddingVertical: space.md, paddingHorizontal: space.lg },
});
