import {
  MAX_MY_STATIONS,
  type Refusal,
  type StationLabel,
} from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useOnline } from '../../../../shared/hooks/online.hook';
import {
  useMyStations,
  useSaveMyStations,
} from '../../repositories/my-station.repository';

const FULL: Refusal = {
  code: 'tooManyStations',
  details: { max: MAX_MY_STATIONS },
};

export function useMyStationViewModel() {
  const navigation = useNavigation();
  const queries = useQueryClient();
  const online = useOnline();
  const query = useMyStations();
  const save = useSaveMyStations();
  const [editing, setEditing] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();
  const stations = save.isPending ? save.variables : (query.data ?? []);

  function change(next: StationLabel[]) {
    setRefusal(undefined);
    setEditing(next.length > 0);
    save.mutate(next);
  }
  const without = ({ id }: StationLabel) =>
    stations.filter(one => one.id !== id);

  return {
    query,
    stations,
    online,
    error: refusal ?? save.error,
    refresh: () =>
      queries.refetchQueries({ queryKey: ['station'], type: 'active' }),
    add() {
      // Said here, it spares the rider a search that the server would refuse.
      const full = stations.length >= MAX_MY_STATIONS;
      setRefusal(full ? FULL : undefined);
      if (!full) {
        navigation.navigate('AddStation');
      }
    },
    editor: {
      open: editing,
      toggle() {
        setRefusal(undefined);
        setEditing(!editing);
      },
      remove: (station: StationLabel) => change(without(station)),
      move(station: StationLabel, by: -1 | 1) {
        const next = without(station);
        next.splice(stations.indexOf(station) + by, 0, station);
        change(next);
      },
    },
  };
}
