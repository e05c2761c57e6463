import { StyleSheet } from 'react-native';
import { Badge } from '../../../shared/components/badge.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { BoardRow } from '../utils/board.util';
import { trainWords } from '../utils/train-wording.util';

interface Props {
  row: BoardRow;
  tomorrow?: boolean;
  gone?: boolean;
}

export function DepartureRow({ row, tomorrow, gone }: Props) {
  const wording = useWording();
  const { t, list } = wording;
  const { type, bound } = trainWords(row, wording);
  const ink = gone || row.cancelled ? 'muted' : 'text';
  return (
    <Row wrap gap="md" style={styles.row} accessible>
      <Text
        size="heading"
        ink={ink}
        maxScale={1.5}
        style={[styles.time, row.cancelled && styles.struck]}
      >
        {row.time}
      </Text>

      <Column gap="none" style={styles.train}>
        {/* Above the type, so that a badge that wraps is never read as the next train's. */}
        <Row wrap spread gap="xs">
          <Text size="label" bold ink={ink}>
            {bound}
          </Text>
          {row.cancelled ? (
            <Badge tone="danger" label={t('station.cancelled')} />
          ) : row.delayMin > 0 ? (
            <Badge
              tone="warning"
              label={t('station.late', { minutes: row.delayMin })}
            />
          ) : (
            tomorrow && <Badge label={t('station.tomorrow')} />
          )}
        </Row>
        <Text size="caption" ink="muted">
          {list([
            type,
            row.platform && t('station.platform', { platform: row.platform }),
          ])}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingVertical: 2 },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  train: { flexGrow: 1, flexShrink: 1 },
});
