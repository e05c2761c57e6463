import { radius, space } from '../../../shared/theme/theme';
import { themedStyles } from '../../../shared/theme/theme.hook';

const DOT = 14;
const TRACK = 4;
/** The strip reaches into its card's padding, to give the names room. */
const BLEED = space.md;
export const STRIP_INSETS = 2 * (space.gutter + space.lg - BLEED);

export const useLineStripStyles = themedStyles(colours => ({
  strip: { marginHorizontal: -BLEED },
  heading: { paddingHorizontal: BLEED },
  // Every slot is half a station's width, so trains, dots and names line up.
  lane: { flexDirection: 'row', alignItems: 'flex-end', marginTop: space.xs },
  margin: { flex: 0.5 },
  slot: { flex: 1, minWidth: 0, alignItems: 'center', gap: 2 },
  train: { alignItems: 'center', width: 44 },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingHorizontal: 3,
    borderRadius: radius.control,
    backgroundColor: colours.accent,
  },
  lateMarker: { backgroundColor: colours.warning },
  leftward: { flexDirection: 'row-reverse' },
  stations: { flexDirection: 'row', marginTop: space.xs },
  station: { flex: 1, minWidth: 0, gap: space.xs },
  rail: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1, height: TRACK },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    borderWidth: 3,
    backgroundColor: colours.card,
  },
  ownDot: { backgroundColor: colours.text, borderColor: colours.text },
}));
