import {
  MAX_MY_STATIONS,
  type Refusal,
  type StationLabel,
  type StationsEdit,
} from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useBoards } from '../../hooks/boards.hook';
import { useEditMyStations } from '../../repositories/my-station.repository';
import { stationKeys } from '../../repositories/station-keys.constant';

const FULL: Refusal = {
  code: 'tooManyStations',
  details: { max: MAX_MY_STATIONS },
};

export function useMyStationViewModel() {
  const navigation = useNavigation();
  const queries = useQueryClient();
  const online = useOnline();
  const boards = useBoards({ detailed: true });
  const save = useEditMyStations();
  const [editing, setEditing] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();
  const stations = boards.data?.map(({ station }) => station) ?? [];

  function change(edit: StationsEdit) {
    setRefusal(undefined);
    setEditing(edit.action !== 'remove' || stations.length > 1);
    save.mutate(edit);
  }

  return {
    boards,
    stations,
    online,
    error: refusal ?? save.error,
    refresh: () =>
      queries.refetchQueries({ queryKey: stationKeys.all, type: 'active' }),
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
      remove: ({ id }: StationLabel) =>
        change({ action: 'remove', stationId: id }),
      putBefore: ({ id }: StationLabel, next: StationLabel) =>
        change({ action: 'move', stationId: id, beforeId: next.id }),
    },
  };
}
