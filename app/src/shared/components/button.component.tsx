import { ActivityIndicator } from 'react-native';
import { radius, space } from '../theme/theme';
import { themedStyles, useColours } from '../theme/theme.hook';
import { Icon, type IconName } from './icon.component';
import { Tappable, type TappableProps } from './tappable.component';
import { Text, type Ink } from './text.component';

const INKS = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  danger: 'onAccent',
  quietDanger: 'danger',
} satisfies Record<string, Ink>;

interface Props extends TappableProps {
  label: string;
  look?: keyof typeof INKS;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({
  label,
  look = 'primary',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const colours = useColours();
  const ink = disabled ? 'muted' : INKS[look];
  const filled = look !== 'quiet' && look !== 'quietDanger';
  return (
    <Tappable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        filled && styles[disabled ? 'disabled' : look],
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colours[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} ink={ink} />
      )}
      <Text bold centred ink={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  label: string;
  icon: IconName;
  ink?: Ink;
}

export function IconButton({
  label,
  icon,
  ink,
  style,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.iconOnly, style]} {...rest}>
      <Icon name={icon} size={24} ink={rest.disabled ? 'muted' : ink} />
    </Tappable>
  );
}

const useStyles = themedStyles(colours => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colours.accent },
  secondary: {
    borderWidth: 1,
    borderColor: colours.accent,
    backgroundColor: colours.card,
  },
  danger: { backgroundColor: colours.danger },
  disabled: { backgroundColor: colours.sunken },
  iconOnly: { alignItems: 'center' },
}));
