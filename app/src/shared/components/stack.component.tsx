import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return (
    <View
      style={[
        // Not `gap`: in a browser it would win over a `rowGap` in `style`, and on a phone lose.
        gap !== 'none' && { rowGap: space[gap], columnGap: space[gap] },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes its children to the two ends. */
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, style, ...rest }: RowProps) {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
