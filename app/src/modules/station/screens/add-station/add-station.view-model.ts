import type { StationLabel } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../../../shared/components/toast.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import {
  useMyStations,
  useSaveMyStations,
} from '../../repositories/my-station.repository';

export function useAddStationViewModel() {
  const { t, name } = useWording();
  const navigation = useNavigation();
  const stations = useMyStations().data;
  const save = useSaveMyStations();

  return {
    error: save.error,
    saving: save.isPending,
    choose(station: StationLabel) {
      if (stations?.some(({ id }) => id === station.id)) {
        showToast(
          t('station.alreadyAdded', { station: name(station) }),
          'accent',
        );
      } else if (stations && !save.isPending) {
        save.mutate([...stations, station], {
          onSuccess: () => navigation.goBack(),
        });
      }
    },
  };
}
