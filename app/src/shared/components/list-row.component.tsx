import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  Switch,
  View,
  type GestureResponderEvent,
} from 'react-native';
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
  /** A control. It stands after the label, or beneath it where large text leaves no room. */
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
        <Row wrap gap="xs">
          <Text ink={stateInk}>{label}</Text>
          {children && <View style={styles.control}>{children}</View>}
        </Row>
        {hint ? (
          <Text size="label" ink="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {onPress && !disabled && (
        <Icon name="chevron-forward" size={18} ink="muted" />
      )}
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

interface SwitchProps extends Pick<Props, 'label' | 'hint' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchProps) {
  const colours = useColours();
  return (
    // The whole row is the target; screen readers get the switch itself.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row}>
        <Switch
          aria-label={row.label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colours.outline, true: colours.main }}
          thumbColor={colours.thumb}
          // The browser's switch has its own colour when on, and would pass its click to the row.
          {...{
            activeThumbColor: colours.thumb,
            onClick: (click: GestureResponderEvent) => click.stopPropagation(),
          }}
        />
      </ListRow>
    </Pressable>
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
  control: { marginLeft: 'auto' },
  fact: { rowGap: 0 },
  value: { flexGrow: 1, textAlign: 'right' },
});
