import { editMyStations, type StationsEdit } from '@railticket/contract';
import { editedStations } from '@railticket/rules';
import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { dispatch } from '../../../core/store-access.service';
import { useAppSelector } from '../../../core/store.hook';
import { selectMyStations, stationsLoaded } from '../store/station-cache.slice';
import { stationKeys } from './station-keys.constant';

/** The rider's stations as last known, with the moves and removals that are on their way. */
export function useMyStations() {
  const stations = useAppSelector(selectMyStations);
  const edits = useMutationState({
    filters: { mutationKey: stationKeys.edit, status: 'pending' },
    select: ({ state }) => state.variables as StationsEdit,
  });
  if (!stations) {
    return undefined;
  }
  const ids = stations.map(({ id }) => id);
  return edits
    .reduce(editedStations, ids)
    .flatMap(id => stations.find(station => station.id === id) ?? []);
}

/** Sends only the change, so that it cannot undo one made on another phone. */
export function useEditMyStations() {
  const queries = useQueryClient();
  const boards = { queryKey: stationKeys.anyBoards };
  return useMutation({
    mutationKey: stationKeys.edit,
    // Quick taps are saved one after another.
    scope: { id: 'my-stations' },
    async mutationFn(edit: StationsEdit) {
      const { stations } = await send(editMyStations, { body: edit });
      await queries.cancelQueries(boards);
      dispatch(stationsLoaded(stations));
    },
    // Also after a lost reply, when the change may have been saved all the same.
    onSettled() {
      queries.invalidateQueries(boards);
    },
  });
}
