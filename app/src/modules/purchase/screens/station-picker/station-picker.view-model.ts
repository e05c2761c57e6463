import type { Station } from '@railticket/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { select, dispatch } from '../../../../core/store-access.service';
import { useStationSearch } from '../../../../shared/hooks/station-search.hook';
import type { Routes } from '../../../../shared/routes/routes.type';
import { changeDraft } from '../../../draft/hooks/draft.hook';
import {
  selectRecentStationIds,
  stationChosen,
} from '../../store/recent-stations.slice';

export function useStationPickerViewModel({
  end,
  otherEndId,
}: Routes['StationPicker']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Read once, so the list does not reorder while the screen slides away.
  const [recent] = useState(() => select(selectRecentStationIds));

  useLayoutEffect(() => {
    navigation.setOptions({ title: t(`purchase.section.${end}Title`) });
  }, [navigation, t, end]);

  function onChoose(station: Station) {
    dispatch(stationChosen(station.id));
    changeDraft({ [end]: station, refusal: undefined });
    navigation.dispatch(StackActions.popTo('BuySection'));
  }
  return { recent, ...useStationSearch({ onChoose }, otherEndId) };
}
