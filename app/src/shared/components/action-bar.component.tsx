import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/theme';
import { themedStyles } from '../theme/theme.hook';
import { formatYen } from '../utils/format.util';
import { Column, Row } from './stack.component';
import { Text } from './text.component';

interface Props {
  /** The running price. */
  priceYen?: number;
  /** What the price is for, or what is still to choose. */
  note?: string;
  children: ReactNode;
}

export function ActionBar({ priceYen, note, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column
      gap={priceYen === undefined ? 'sm' : 'xs'}
      style={[styles.bar, { paddingBottom: Math.max(bottom, space.md) }]}
    >
      {/* On a line of its own, so that its length never moves the button. */}
      {note ? (
        <Text size="caption" ink="muted" aria-live="polite">
          {note}
        </Text>
      ) : null}
      <Row wrap style={styles.line}>
        {priceYen !== undefined && (
          <Text
            size="heading"
            aria-live="polite"
            style={styles.price}
            testID="running-price"
          >
            {formatYen(priceYen)}
          </Text>
        )}
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(colours => ({
  bar: {
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
  },
  line: { columnGap: space.lg },
  price: { flexGrow: 1, minWidth: 96 },
  actions: { flexGrow: 2, flexShrink: 1, minWidth: 140 },
}));
