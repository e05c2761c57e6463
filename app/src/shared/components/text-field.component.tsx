import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILY, radius, space, typeScale } from '../theme/theme';
import { themedStyles, useColours } from '../theme/theme.hook';
import { Column } from './stack.component';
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
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const note = error ?? hint;
  return (
    <Column gap="xs">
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
        {...input}
      />
      {note ? (
        <Text
          size="label"
          ink={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles(colours => ({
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
