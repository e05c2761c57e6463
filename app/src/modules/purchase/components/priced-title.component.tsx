import { StyleSheet } from 'react-native';
import { Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { formatYen } from '../../../shared/utils/format.util';

interface Props {
  title: string;
  priceYen?: number | null;
  /** Stands where there is no price. */
  unpriced?: string;
}

/** The first line of something on sale: its name, and its price beside it while they fit. */
export function PricedTitle({ title, priceYen, unpriced }: Props) {
  const priced = typeof priceYen === 'number';
  const ink = priced ? 'text' : 'muted';
  return (
    <Row wrap spread style={styles.line}>
      <Text bold ink={ink} style={styles.title}>
        {title}
      </Text>
      <Text size={priced ? 'heading' : 'label'} ink={ink}>
        {priced ? formatYen(priceYen) : unpriced}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
});
