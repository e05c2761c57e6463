import { Icon } from '../../../../shared/components/icon.component';
import { Column, Row } from '../../../../shared/components/stack.component';
import { space } from '../../../../shared/theme/theme';
import { themedStyles, useColours } from '../../../../shared/theme/theme.hook';
import type { VoidState } from '../../utils/ticket-state.util';
import { FaceText } from './face-text.component';

interface Props {
  state: VoidState;
  validFrom: string;
}

/** Stands where the live band would: grey, still, and without a clock. */
export function VoidBand({ state, validFrom }: Props) {
  const styles = useStyles();
  const { card } = useColours();
  const upcoming = state === 'upcoming';
  return (
    <Row gap="md" style={styles.band} testID="ticket-void">
      <Icon
        name={upcoming ? 'time' : 'close-circle'}
        size={44}
        ink="onAccent"
      />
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
          say={({ t, date }) =>
            upcoming
              ? t('ticket.face.startsOn', { date: date(validFrom) })
              : t('ticket.face.notForTravel')
          }
        />
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  band: { padding: space.lg, backgroundColor: colours.muted },
}));
