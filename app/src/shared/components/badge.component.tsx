import { StyleSheet } from 'react-native';
import { radius, space } from '../theme/theme';
import { useColours } from '../theme/theme.hook';
import { Icon, type IconName } from './icon.component';
import { Row } from './stack.component';
import { Text } from './text.component';

export type Tone = 'muted' | 'accent' | 'success' | 'warning' | 'danger';

/** The pale ground that text of this tone stands on. */
export const useToneGround = (tone: Tone) =>
  useColours()[tone === 'muted' ? 'sunken' : (`${tone}Soft` as const)];

export function Badge({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: useToneGround(tone) }]}
    >
      {icon && <Icon name={icon} size={14} ink={tone} />}
      <Text size="caption" bold ink={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
});
