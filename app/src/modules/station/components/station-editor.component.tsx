import type { StationLabel } from '@railticket/contract';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../shared/components/button.component';
import { ListCard } from '../../../shared/components/card.component';
import { Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { space } from '../../../shared/theme/theme';

interface Props {
  stations: StationLabel[];
  disabled: boolean;
  onPutBefore: (station: StationLabel, next: StationLabel) => void;
  onRemove: (station: StationLabel) => void;
}

export function StationEditor({
  stations,
  disabled,
  onPutBefore,
  onRemove,
}: Props) {
  const { t, name } = useWording();
  return (
    <ListCard>
      {stations.map((station, index) => {
        const names = { station: name(station) };
        const [above, below] = [stations[index - 1], stations[index + 1]];
        return (
          <Row key={station.id} wrap gap="none" style={styles.row}>
            <Text bold>{names.station}</Text>
            <Row gap="none" style={styles.buttons}>
              <IconButton
                icon="arrow-up"
                label={t('station.moveUp', names)}
                disabled={disabled || !above}
                onPress={() => above && onPutBefore(station, above)}
              />
              <IconButton
                icon="arrow-down"
                label={t('station.moveDown', names)}
                disabled={disabled || !below}
                onPress={() => below && onPutBefore(below, station)}
              />
              <IconButton
                icon="trash-outline"
                ink="danger"
                label={t('station.remove', names)}
                disabled={disabled}
                onPress={() => onRemove(station)}
              />
            </Row>
          </Row>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.sm, paddingLeft: space.lg },
  buttons: { marginLeft: 'auto' },
});
