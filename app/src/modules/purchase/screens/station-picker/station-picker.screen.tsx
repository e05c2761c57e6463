import { Screen } from '../../../../shared/components/screen.component';
import { StationSearch } from '../../../../shared/components/station-search/station-search.component';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { useStationPickerViewModel } from './station-picker.view-model';

export default function StationPickerScreen({
  route: { params },
}: ScreenProps<'StationPicker'>) {
  const search = useStationPickerViewModel(params);
  return (
    <Screen unscrolled>
      <StationSearch {...search} />
    </Screen>
  );
}
