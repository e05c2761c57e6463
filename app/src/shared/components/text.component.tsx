import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONT_FAMILY, typeScale } from '../theme/theme';
import { useColours } from '../theme/theme.hook';

export type Ink =
  'text' | 'muted' | 'accent' | 'onAccent' | 'success' | 'warning' | 'danger';

interface Props extends TextProps {
  size?: keyof typeof typeScale;
  ink?: Ink;
  bold?: boolean;
  centred?: boolean;
  /** Caps the rider's text size, for text that is large already or has no room to grow. */
  maxScale?: number;
}

export function Text({
  size = 'body',
  ink = 'text',
  bold,
  centred,
  maxScale = 2,
  style,
  'aria-live': live,
  ...rest
}: Props) {
  const colours = useColours();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      // The browser build ignores the prop above; its large-text tests read this one.
      {...{ dataSet: { maxFontScale: maxScale } }}
      // React Native translates `aria-live` for a View, and not for a Text.
      accessibilityLiveRegion={live === 'off' ? 'none' : live}
      style={[
        styles.base,
        styles[size],
        { color: colours[ink] },
        bold && styles.bold,
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { fontFamily: FONT_FAMILY, includeFontPadding: false, flexShrink: 1 },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
});
