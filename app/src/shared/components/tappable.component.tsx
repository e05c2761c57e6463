import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from '../utils/double-tap.util';
import { MIN_TARGET } from '../theme/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Meant to be tapped several times in a row, as a stepper is. */
  repeatable?: boolean;
}

/** Anything that can be tapped: big enough for a thumb, shows the press, and takes a double tap as one. */
export function Tappable({
  style,
  onPress,
  repeatable,
  ...rest
}: TappableProps) {
  const guarded = !repeatable && rest.role !== 'tab';
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={event => {
        if (!guarded || !isSecondTap(event)) {
          onPress?.(event);
        }
      }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
