import { useTranslation } from 'react-i18next';
import {
  ListCard,
  TappableCard,
} from '../../../shared/components/card.component';
import { Icon } from '../../../shared/components/icon.component';
import { ListRow } from '../../../shared/components/list-row.component';
import { Group } from '../../../shared/components/screen.component';
import { Row } from '../../../shared/components/stack.component';
import { Loaded } from '../../../shared/components/state.component';
import { StationSign } from '../../../shared/components/station-sign.component';
import type { BoardView } from '../hooks/boards.hook';
import type { useMyStationCardViewModel } from './my-station-card.view-model';
import { NextTrains } from './next-trains.component';

const drawStation = (view: BoardView) => (
  <TappableCard key={view.station.id} onPress={view.openTimetable}>
    <Row>
      <StationSign station={view.station} />
      <Icon name="chevron-forward" size={18} ink="muted" />
    </Row>
    <NextTrains view={view} />
  </TappableCard>
);

/** Home's part: each station's next train in every direction. */
export function MyStationCard({
  boards,
  hidden,
  online,
  add,
}: ReturnType<typeof useMyStationCardViewModel>) {
  const { t } = useTranslation();
  return hidden ? null : (
    <Group title={t('common.tabs.MyStation')}>
      <Loaded query={boards}>
        {views =>
          views.length === 0 ? (
            <ListCard>
              <ListRow
                icon="train-outline"
                label={t('station.add')}
                hint={t(online ? 'station.homeHint' : 'station.editOffline')}
                disabled={!online}
                onPress={add}
              />
            </ListCard>
          ) : (
            views.map(drawStation)
          )
        }
      </Loaded>
    </Group>
  );
}
