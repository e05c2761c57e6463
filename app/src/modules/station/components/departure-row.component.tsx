import type { BoardTrain } from '@railticket/contract';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../shared/components/badge.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { platformWords, trainWords } from '../utils/train-wording.util';

interface Props {
  train: BoardTrain;
  /** Says that it leaves on a later date than the list's. */
  dayLabel?: string;
  gone?: boolean;
}

export function DepartureRow({ train, dayLabel, gone }: Props) {
  const wording = useWording();
  const { t, list } = wording;
  const { type, bound } = trainWords(train, wording);
  const ink = gone || train.cancelled ? 'muted' : 'text';
  return (
    <Row wrap gap="md" style={styles.row} accessible>
      <Text
        size="heading"
        ink={ink}
        maxScale={1.5}
        style={[styles.time, train.cancelled && styles.struck]}
      >
        {train.time}
      </Text>

      <Column gap="none" style={styles.train}>
        {/* Above the type, so that a badge that wraps is never read as the next train's. */}
        <Row wrap spread gap="xs">
          <Text size="label" bold ink={ink}>
            {bound}
          </Text>
          {train.cancelled ? (
            <Badge tone="danger" label={t('station.cancelled')} />
          ) : train.delayMin > 0 ? (
            <Badge
              tone="warning"
              label={t('station.late', { minutes: train.delayMin })}
            />
          ) : (
            dayLabel !== undefined && <Badge label={dayLabel} />
          )}
        </Row>
        <Text size="caption" ink="muted">
          {list([
            type,
            train.platform && platformWords(train.platform, wording),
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
