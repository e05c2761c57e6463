import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../shared/components/button.component';
import { ListCard } from '../../../../shared/components/card.component';
import { Pills } from '../../../../shared/components/pills.component';
import { Group, Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import {
  EmptyState,
  Loaded,
} from '../../../../shared/components/state.component';
import { StationSign } from '../../../../shared/components/station-sign.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { space } from '../../../../shared/theme/theme';
import { BoardNotes } from '../../components/board-notes.component';
import { DepartureRow } from '../../components/departure-row.component';
import type { SavedDays } from '../../store/station-cache.slice';
import { useTimetableViewModel } from './timetable.view-model';

export default function TimetableScreen({ route }: ScreenProps<'Timetable'>) {
  const { station } = route.params;
  const { t, name, date, list } = useWording();
  const { days, pageOf, dates, chooseDirection, showEarlier } =
    useTimetableViewModel(station.id);

  const page = (saved: SavedDays) => {
    const { directions, direction, rows, hidesEarlier, notes } = pageOf(saved);
    return (
      <>
        <Column gap="lg">
          <Pills
            label={t('station.day')}
            value={dates.chosen}
            onChange={dates.choose}
            options={[
              { value: dates.today, label: t('station.today') },
              { value: dates.tomorrow, label: t('station.tomorrow') },
            ]}
          />
          {direction && (
            <Pills
              label={t('station.direction')}
              value={direction.id}
              onChange={chooseDirection}
              options={directions.map(({ id, toward }) => ({
                value: id,
                label: t('station.toward', { station: name(toward) }),
              }))}
            />
          )}
        </Column>
        <Group
          title={list([
            date(dates.chosen),
            direction?.line ? name(direction.line) : undefined,
          ])}
        >
          <BoardNotes {...notes} />
          {hidesEarlier && (
            <Button
              look="quiet"
              icon="chevron-up"
              label={t('station.earlier')}
              onPress={showEarlier}
            />
          )}
          {rows.length > 0 ? (
            <ListCard>
              {rows.map(({ row, gone }) => (
                <View key={row.key} style={styles.row}>
                  <DepartureRow row={row} gone={gone} />
                </View>
              ))}
            </ListCard>
          ) : (
            <EmptyState
              icon="moon-outline"
              title={t(
                hidesEarlier ? 'station.noMoreTrains' : 'station.noTrains',
              )}
            />
          )}
        </Group>
      </>
    );
  };

  return (
    <Screen>
      <StationSign station={station} size="heading" />
      {days.unpublished ? (
        <EmptyState icon="time-outline" title={t('station.unpublished')} />
      ) : (
        <Loaded query={days}>{page}</Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, paddingHorizontal: space.lg },
});
