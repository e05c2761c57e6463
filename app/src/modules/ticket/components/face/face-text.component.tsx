import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { space } from '../../../../shared/theme/theme';
import { wordingIn, type Wording } from '../../../../shared/utils/wording.util';

export const japanese = wordingIn('ja');

/** The face is large already, and staff must see it whole. */
export const FACE_MAX_SCALE = 1.3;

interface Props extends ComponentProps<typeof Text> {
  say: (wording: Wording) => string;
  /** A colour for both languages, where the ground is not the theme's. */
  colour?: string;
  /** The English goes beside the Japanese where there is room. */
  inline?: boolean;
}

/** Japanese for staff, with English beneath for a rider who reads English. `children` stand in for the Japanese line. */
export function FaceText({
  say,
  colour,
  inline,
  children,
  style,
  ...text
}: Props) {
  const tint = colour !== undefined && { color: colour };
  const forStaff = say(japanese);
  const forRider = say(useWording());
  return (
    <Column gap="none" style={[styles.lines, inline && styles.inline]}>
      {children ?? (
        <Text maxScale={FACE_MAX_SCALE} style={[style, tint]} {...text}>
          {forStaff}
        </Text>
      )}
      {forRider !== forStaff && (
        <Text
          size="caption"
          ink={text.ink}
          centred={text.centred}
          maxScale={FACE_MAX_SCALE}
          style={tint}
        >
          {forRider}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  lines: { flexShrink: 1 },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
