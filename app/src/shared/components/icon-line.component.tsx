import { Icon, type IconName } from './icon.component';
import { Column, Row } from './stack.component';
import { Text } from './text.component';

/** One short fact, which wraps beside its icon. */
export function IconLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} ink="muted" />
      <Column grow>
        <Text size="label">{text}</Text>
      </Column>
    </Row>
  );
}
