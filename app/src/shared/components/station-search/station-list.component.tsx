import { FlatList, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/theme';

/** Draws only the rows near the screen, so a railway of any size scrolls smoothly. */
export function StationList<Item extends { id: string }>(
  props: FlatListProps<Item>,
) {
  const paddingBottom = space.gutter + useSafeAreaInsets().bottom;
  return (
    <FlatList
      // Lets a keyboard scroll a list in which nothing can be chosen.
      tabIndex={0}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={14}
      windowSize={7}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}
