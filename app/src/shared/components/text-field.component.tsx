import { use, useRef, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/announcement.hook';
import { FONT_FAMILY, radius, space, typeScale } from '../theme/theme';
import { themedStyles, useColours } from '../theme/theme.hook';
import { FocusedField } from './page-scroller.component';
import { Text } from './text.component';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** Never rewrites what is typed, which would break an IME that is composing. */
export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const box = useRef<View>(null);
  const noteFocus = use(FocusedField);
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View ref={box} collapsable={false} style={styles.box}>
      <Text size="label" bold>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={useColours().muted}
        style={[styles.input, error !== undefined && styles.invalid, style]}
        onFocus={event => {
          noteFocus(box.current);
          onFocus?.(event);
        }}
        onBlur={event => {
          noteFocus(null);
          onBlur?.(event);
        }}
        {...input}
      />
      {note ? (
        <Text
          size="label"
          ink={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
          aria-live={error ? 'assertive' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  box: { gap: space.xs },
  input: {
    minHeight: 48,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.control,
    backgroundColor: colours.card,
    color: colours.text,
    fontFamily: FONT_FAMILY,
    fontSize: typeScale.body.fontSize,
    includeFontPadding: false,
    outlineColor: colours.accent,
  },
  invalid: { borderColor: colours.danger, outlineColor: colours.danger },
}));
