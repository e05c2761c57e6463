import type { StationLabel } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../../core/api-error.util';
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
import { useOnline } from '../../../shared/hooks/online.hook';
import { useNextTrains } from '../hooks/station-board.hook';
import { useMyStations } from '../repositories/my-station.repository';
import { NextTrains } from './next-trains.component';

function StationSummary({ station }: { station: StationLabel }) {
  const navigation = useNavigation();
  const view = useNextTrains(station.id, 1);
  return (
    <TappableCard onPress={() => navigation.navigate('Timetable', { station })}>
      <Row>
        <StationSign station={station} />
        <Icon name="chevron-forward" size={18} ink="muted" />
      </Row>
      <NextTrains view={view} />
    </TappableCard>
  );
}

function AddStationRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  return (
    <ListCard>
      <ListRow
        icon="train-outline"
        label={t('station.add')}
        hint={t(online ? 'station.homeHint' : 'station.editOffline')}
        disabled={!online}
        onPress={() => navigation.navigate('AddStation')}
      />
    </ListCard>
  );
}

/** Home's part: each station's next train in every direction. */
export function MyStationCard() {
  const { t } = useTranslation();
  const query = useMyStations();
  // Home already asks the rider to sign in again.
  if (!query.data && hasCode(query.error, 'unauthenticated')) {
    return null;
  }
  return (
    <Group title={t('common.tabs.MyStation')}>
      <Loaded query={query}>
        {stations =>
          stations.length === 0 ? (
            <AddStationRow />
          ) : (
            stations.map(station => (
              <StationSummary key={station.id} station={station} />
            ))
          )
        }
      </Loaded>
    </Group>
  );
}
