import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

const RING = 128;
const COLUMNS = 4;
const ROWS = 10;

/** Interlocking rings (七宝), like the pattern printed on ticket paper. */
export const GroundPattern = memo(function Rings({
  colour,
}: {
  colour: string;
}) {
  // The words come first: the rings are half of the face's views.
  const rings = useDeferredValue(COLUMNS * ROWS, 0);
  return (
    <View style={styles.ground}>
      {Array.from({ length: rings }, (_, at) => {
        const row = Math.floor(at / COLUMNS);
        const left = ((at % COLUMNS) - (row % 2) / 2) * RING;
        const top = ((row - 1) * RING) / 2;
        return (
          <View
            key={at}
            style={[styles.ring, { left, top, borderColor: colour }]}
          />
        );
      })}
    </View>
  );
});

export const GroundCross = ({ colour }: { colour: string }) => (
  <View style={[styles.ground, styles.cross]}>
    {['45deg', '-45deg'].map(rotate => (
      <View
        key={rotate}
        style={[
          styles.stroke,
          { backgroundColor: colour, transform: [{ rotate }] },
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  ground: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    opacity: 0.1,
    pointerEvents: 'none',
  },
  cross: { alignItems: 'center', justifyContent: 'center', opacity: 0.22 },
  stroke: { position: 'absolute', width: 900, height: 28 },
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    borderWidth: 1,
    borderRadius: RING / 2,
  },
});
