import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { space } from '../theme/theme';
import { useColours } from '../theme/theme.hook';
import { Icon, type IconName } from './icon.component';
import { Column, Row } from './stack.component';
import { Tappable } from './tappable.component';
import { Text } from './text.component';

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Stands at the right end, in place of the chevron. */
  children?: ReactNode;
}

/** A row of a `ListCard`. */
export function ListRow({
  label,
  hint,
  icon,
  danger,
  disabled,
  onPress,
  children,
}: Props) {
  const stateInk = disabled ? 'muted' : danger ? 'danger' : undefined;
  const content = (
    <>
      {icon && <Icon name={icon} ink={stateInk} />}
      <Column grow gap="none">
        <Text ink={stateInk}>{label}</Text>
        {hint ? (
          <Text size="label" ink="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {children ??
        (onPress && <Icon name="chevron-forward" size={18} ink="muted" />)}
    </>
  );
  return onPress ? (
    <Tappable style={styles.row} onPress={onPress} disabled={disabled}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchProps extends Pick<
  Props,
  'label' | 'hint' | 'icon' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchProps) {
  const colours = useColours();
  return (
    <ListRow {...row}>
      {/* Makes the whole row the target; screen readers get the switch alone. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        disabled={row.disabled}
        onPress={() => onChange(!value)}
      />
      <Switch
        aria-label={row.label}
        value={value}
        onValueChange={onChange}
        disabled={row.disabled}
        trackColor={{ false: colours.outline, true: colours.main }}
        thumbColor={colours.thumb}
        // The browser's switch has a colour of its own for when it is on.
        {...{ activeThumbColor: colours.thumb }}
      />
    </ListRow>
  );
}

/** A label and its value, side by side while they fit. */
export function Fact({
  label,
  value,
  strong,
}: {
  label: string;
  value: string;
  strong?: boolean;
}) {
  return (
    <Row wrap spread style={styles.fact}>
      <Text
        size={strong ? 'body' : 'label'}
        ink={strong ? 'text' : 'muted'}
        bold={strong}
      >
        {label}
      </Text>
      <Text size={strong ? 'heading' : 'body'} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  fact: { rowGap: 0 },
  value: { flexGrow: 1, textAlign: 'right' },
});
