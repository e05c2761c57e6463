import { View } from 'react-native';
import { ErrorNotice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { LoadingState } from '../../../../shared/components/state.component';
import { StationSearch } from '../../../../shared/components/station-search/station-search.component';
import { styles } from './add-station.style';
import { useAddStationViewModel } from './add-station.view-model';

export default function AddStationScreen() {
  const { error, saving, search } = useAddStationViewModel();
  return (
    <Screen unscrolled footer={saving && <LoadingState />}>
      {error && (
        <View style={styles.error}>
          <ErrorNotice error={error} />
        </View>
      )}
      <StationSearch {...search} />
    </Screen>
  );
}
