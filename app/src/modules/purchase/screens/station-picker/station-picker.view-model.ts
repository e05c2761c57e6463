import type { Station } from '@railticket/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { select, dispatch } from '../../../../core/store-access.service';
import type { SectionEnd } from '../../../../shared/routes/purchase-routes.type';
import { changeDraft } from '../../../draft/hooks/draft.hook';
import {
  selectRecentStationIds,
  stationChosen,
} from '../../store/recent-stations.slice';

export function useStationPickerViewModel(end: SectionEnd) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Read once, so the list does not reorder while the screen slides away.
  const [recent] = useState(() => select(selectRecentStationIds));

  useLayoutEffect(() => {
    navigation.setOptions({ title: t(`purchase.section.${end}Title`) });
  }, [navigation, t, end]);

  const onChoose = useCallback(
    (station: Station) => {
      dispatch(stationChosen(station.id));
      changeDraft({ [end]: station, refusal: undefined });
      navigation.dispatch(StackActions.popTo('BuySection'));
    },
    [navigation, end],
  );
  return { recent, onChoose };
}
