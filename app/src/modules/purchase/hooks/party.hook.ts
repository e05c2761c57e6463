import type { Party } from '@railticket/contract';
import { isChildOn } from '@railticket/rules';
import { selectUser } from '../../../core/session.slice';
import { useAppSelector } from '../../../core/store.hook';

/** The rider alone, as the adult or child that they are on that day. */
export function useOwnParty(date: string): Party {
  const birthDate = useAppSelector(selectUser)?.birthDate;
  const child = birthDate ? isChildOn(birthDate, date) : false;
  return { travellers: 1, childCount: child ? 1 : 0 };
}
