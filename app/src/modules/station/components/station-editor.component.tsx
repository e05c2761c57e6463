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
  onMove: (station: StationLabel, by: -1 | 1) => void;
  onRemove: (station: StationLabel) => void;
}

export function StationEditor({ stations, disabled, onMove, onRemove }: Props) {
  const { t, name } = useWording();
  return (
    <ListCard>
      {stations.map((station, index) => {
        const names = { station: name(station) };
        return (
          <Row key={station.id} wrap gap="none" style={styles.row}>
            <Text bold>{names.station}</Text>
            <Row gap="none" style={styles.buttons}>
              <IconButton
                icon="arrow-up"
                label={t('station.moveUp', names)}
                disabled={disabled || index === 0}
                onPress={() => onMove(station, -1)}
              />
              <IconButton
                icon="arrow-down"
                label={t('station.moveDown', names)}
                disabled={disabled || index === stations.length - 1}
                onPress={() => onMove(station, 1)}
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
