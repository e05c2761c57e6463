import type { StationLabel } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../../../shared/components/toast.component';
import { useStationSearch } from '../../../../shared/hooks/station-search.hook';
import { useWording } from '../../../../shared/hooks/wording.hook';
import {
  useEditMyStations,
  useMyStations,
} from '../../repositories/my-station.repository';

export function useAddStationViewModel() {
  const { t, name } = useWording();
  const navigation = useNavigation();
  const stations = useMyStations();
  const save = useEditMyStations();

  function onChoose(station: StationLabel) {
    if (stations?.some(({ id }) => id === station.id)) {
      showToast(
        t('station.alreadyAdded', { station: name(station) }),
        'accent',
      );
    } else if (!save.isPending) {
      save.mutate(
        { action: 'add', stationId: station.id },
        {
          onSuccess: () => navigation.goBack(),
        },
      );
    }
  }

  return {
    error: save.error,
    saving: save.isPending,
    search: useStationSearch({ unrestricted: true, onChoose }),
  };
}
