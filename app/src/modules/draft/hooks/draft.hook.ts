import { CommonActions, useNavigation } from '@react-navigation/native';
import { dispatch } from '../../../core/store-access.service';
import { useAppSelector } from '../../../core/store.hook';
import type { Routes } from '../../../shared/routes/routes.type';
import {
  draftChanged,
  draftStarted,
  selectDraft,
  type Checkout,
  type Draft,
} from '../store/draft.slice';

export const useDraft = () => useAppSelector(selectDraft);

export const changeDraft = (changes: Draft) => dispatch(draftChanged(changes));

/** The ways into a purchase and on through it. */
export function useDraftSteps() {
  const navigation = useNavigation();
  const open = (step: keyof Routes) =>
    navigation.dispatch(CommonActions.navigate(step));
  return {
    /** Begins a new purchase at `step`, and forgets the one before. */
    start(step: keyof Routes, choices: Draft = {}) {
      dispatch(draftStarted(choices));
      open(step);
    },
    /** Goes on with the purchase that is being chosen. */
    checkOut(step: 'Recipient' | 'Payment', checkout: Checkout) {
      changeDraft({ checkout });
      open(step);
    },
  };
}
