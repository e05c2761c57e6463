import { departureKey } from '@railticket/rules';
import { View } from 'react-native';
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
import { BoardNotes } from '../../components/board-notes.component';
import { DepartureRow } from '../../components/departure-row.component';
import type { TimetablePage } from '../../utils/timetable-page.util';
import { directionWords } from '../../utils/train-wording.util';
import { styles } from './timetable.style';
import { useTimetableViewModel } from './timetable.view-model';

export default function TimetableScreen({ route }: ScreenProps<'Timetable'>) {
  const wording = useWording();
  const { t, name, date, list } = wording;
  const {
    station,
    page,
    unpublished,
    liveUnavailable,
    dates,
    chooseDirection,
    showEarlier,
  } = useTimetableViewModel(route.params.stationId);

  const draw = (day: TimetablePage) => {
    const { directions, direction, rows, hidesEarlier, noTimetable } = day;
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
              options={directions.map(one => ({
                value: one.id,
                label: directionWords(one, wording),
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
          <BoardNotes
            sample={day.sample}
            savedDate={day.savedDate}
            liveUnavailable={liveUnavailable && !noTimetable}
          />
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
              {rows.map(({ train, nextDay, gone }) => (
                <View key={departureKey(train)} style={styles.row}>
                  <DepartureRow
                    train={train}
                    dayLabel={nextDay ? t('station.nextDay') : undefined}
                    gone={gone}
                  />
                </View>
              ))}
            </ListCard>
          ) : noTimetable ? (
            <EmptyState
              icon="time-outline"
              title={t('station.noCurrent')}
              text={t('station.noCurrentHint')}
            />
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
      {station && <StationSign station={station} size="heading" />}
      {unpublished ? (
        <EmptyState icon="time-outline" title={t('station.unpublished')} />
      ) : (
        <Loaded query={page}>{draw}</Loaded>
      )}
    </Screen>
  );
}
