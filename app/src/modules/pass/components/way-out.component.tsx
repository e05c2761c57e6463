import { TappableCard } from '../../../shared/components/card.component';
import { Icon, type IconName } from '../../../shared/components/icon.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';

interface Props {
  icon: IconName;
  title: string;
  lines: (string | undefined)[];
  disabled?: boolean;
  onPress: () => void;
}

/** Something that can be bought in place of what cannot. */
export function WayOut({ icon, title, lines, ...press }: Props) {
  return (
    <TappableCard {...press}>
      <Row gap="md">
        <Icon name={icon} size={28} />
        <Column grow gap="none">
          <Text bold>{title}</Text>
          {lines.filter(Boolean).map(line => (
            <Text key={line} size="label" ink="muted">
              {line}
            </Text>
          ))}
        </Column>
        <Icon name="chevron-forward" size={18} ink="muted" />
      </Row>
    </TappableCard>
  );
}
