import { View } from 'react-native';
import { themedStyles } from '../../../shared/theme/theme.hook';

const NOTCH = 18;

/** The tear line above a ticket's stub. Its card must clip what overflows. */
export function Perforation() {
  const styles = useStyles();
  return (
    <View style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.clip}>
        <View style={styles.dashes} />
      </View>
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginHorizontal: -NOTCH / 2,
    marginVertical: -NOTCH / 2,
    zIndex: 1,
  },
  notch: {
    width: NOTCH,
    height: NOTCH,
    borderRadius: NOTCH / 2,
    backgroundColor: colours.ground,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  // iOS dashes only a border that runs all the way round.
  clip: { flex: 1, height: 1, overflow: 'hidden' },
  dashes: {
    height: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.outline,
  },
}));
