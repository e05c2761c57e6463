import { StyleSheet } from 'react-native';
import { Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { formatYen } from '../../../shared/utils/format.util';

interface Props {
  title: string;
  note?: string;
  priceYen?: number | null;
  /** Stands where there is no price. */
  unpriced?: string;
}

/** The first line of something on sale: its name, and its price at the right. */
export function PricedTitle({ title, note, priceYen, unpriced }: Props) {
  const priced = typeof priceYen === 'number';
  return (
    <Row wrap style={styles.line}>
      <Text bold ink={priced ? 'text' : 'muted'}>
        {title}
      </Text>
      {note ? (
        <Text size="label" ink="muted">
          {note}
        </Text>
      ) : null}
      <Text
        size={priced ? 'heading' : 'label'}
        ink={priced ? 'text' : 'muted'}
        style={styles.price}
      >
        {priced ? formatYen(priceYen) : unpriced}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  price: { flexGrow: 1, textAlign: 'right' },
});
