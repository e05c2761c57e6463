import { isChildOn } from '@railticket/rules';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../core/session.slice';
import type { Party } from '../../../shared/routes/purchase-routes.type';

/** The rider alone, as the adult or child that they are on that day. */
export function useOwnParty(date: string): Party {
  const birthDate = useSelector(selectUser)?.birthDate;
  const child = birthDate ? isChildOn(birthDate, date) : false;
  return { travellers: 1, childCount: child ? 1 : 0 };
}
