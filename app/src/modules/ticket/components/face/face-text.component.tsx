import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { wordingIn, type Wording } from '../../../../shared/utils/wording.util';

export const japanese = wordingIn('ja');

/** The face is large already, and staff must see it whole. */
export const FACE_MAX_SCALE = 1.3;

interface Props extends ComponentProps<typeof Text> {
  say: (wording: Wording) => string;
  /** A colour for both lines, where the ground is not the theme's. */
  colour?: string;
}

/** Japanese for staff, with English beneath for a rider who reads English. `children` stand in for the Japanese line. */
export function FaceText({ say, colour, children, style, ...text }: Props) {
  const wording = useWording();
  const tint = colour !== undefined && { color: colour };
  const beneath = say(wording);
  return (
    <Column gap="none" style={styles.lines}>
      {children ?? (
        <Text maxScale={FACE_MAX_SCALE} style={[style, tint]} {...text}>
          {say(japanese)}
        </Text>
      )}
      {beneath !== say(japanese) && (
        <Text
          size="caption"
          ink={text.ink}
          centred={text.centred}
          maxScale={FACE_MAX_SCALE}
          style={tint}
        >
          {beneath}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ lines: { flexShrink: 1 } });
