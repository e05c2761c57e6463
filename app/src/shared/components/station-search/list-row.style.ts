import { space, type Colours } from '../../theme/theme';

/** A row of the list, whether it holds a line or a station. */
export const listRow = (colours: Colours) => ({
  minHeight: 60,
  paddingVertical: space.sm,
  paddingHorizontal: space.gutter,
  backgroundColor: colours.card,
  borderBottomWidth: 1,
  borderBottomColor: colours.hairline,
});
