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
    <Row
      wrap
      style={[styles.bar, { paddingBottom: Math.max(bottom, space.md) }]}
    >
      {(priceYen !== undefined || note) && (
        <Column gap="none" style={styles.summary} aria-live="polite">
          {note ? (
            <Text size="caption" ink="muted">
              {note}
            </Text>
          ) : null}
          {priceYen !== undefined && (
            <Text size="heading" testID="running-price">
              {formatYen(priceYen)}
            </Text>
          )}
        </Column>
      )}
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  bar: {
    columnGap: space.lg,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  actions: { flexGrow: 2, flexShrink: 1, minWidth: 140 },
}));
