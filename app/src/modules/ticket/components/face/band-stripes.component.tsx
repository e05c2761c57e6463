import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Dispensable } from '../dispensable.component';
import { SlidingTrack } from './sliding-track.component';
import { STRIPE_WIDTH } from './stripe.constant';

const WIDEST_BAND = 480;
const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

interface Props {
  deep: string;
  bright: string;
}

const ShadedStripe = ({ deep, bright }: Props) => (
  <LinearGradient
    colors={[deep, bright]}
    start={LEFT}
    end={RIGHT}
    style={styles.stripe}
  />
);

const PlainStripe = ({ bright }: Props) => (
  <View style={[styles.stripe, styles.plain, { borderColor: bright }]} />
);

/** If the gradient fails, plain stripes move in its place. */
export function BandStripes({
  moving,
  ...colours
}: Props & { moving: boolean }) {
  const length = Math.ceil(WIDEST_BAND / STRIPE_WIDTH) + 2;
  const row = (Stripe: typeof PlainStripe) =>
    Array.from({ length }, (_, at) => <Stripe key={at} {...colours} />);
  return (
    <SlidingTrack moving={moving} testID="ticket-band" style={styles.track}>
      <Dispensable instead={row(PlainStripe)}>{row(ShadedStripe)}</Dispensable>
    </SlidingTrack>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: -40,
    bottom: -40,
    left: -1.5 * STRIPE_WIDTH,
    flexDirection: 'row',
  },
  // Rotated, since Android does not skew.
  stripe: { width: STRIPE_WIDTH, transform: [{ rotate: '20deg' }] },
  plain: { borderRightWidth: STRIPE_WIDTH / 2 },
});
