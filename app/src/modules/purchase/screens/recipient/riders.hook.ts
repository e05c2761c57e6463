import type { Refusal } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { selectUser } from '../../../../core/session.slice';
import { useAppSelector } from '../../../../core/store.hook';
import { changeDraft, useDraft } from '../../../draft/hooks/draft.hook';
import { useLinks } from '../../../link/repositories/link.repository';

export interface Person {
  /** Missing for the payer. */
  id?: string;
  name: string;
}

/** What asking the server about one person has given. */
export interface Check {
  query: UseQueryResult;
  refusal?: Refusal;
  priceYen?: number;
}

/** The payer, then each linked account. */
export function usePeople() {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const query = useLinks();
  const people: Person[] = [
    { name: user?.nameKanji ?? '' },
    ...(query.data ?? []).map(({ other }) => ({
      id: other.id,
      name: other.nameKanji,
    })),
  ];
  return {
    people,
    userId: user?.id,
    links: { query, open: () => navigation.navigate('Links') },
  };
}
export type People = ReturnType<typeof usePeople>;

/** Everyone with their check, and the one that the draft names unless they are refused. */
export function useRiders<Checked extends Check>(
  { people, userId, links }: People,
  checks: Checked[],
) {
  const { ownerUserId } = useDraft();
  const all = checks.map((check, index) => ({ ...people[index]!, ...check }));
  const wanted = all.find(
    ({ id }) => (id ?? userId) === (ownerUserId ?? userId),
  );
  return {
    all,
    chosen: wanted?.refusal ? undefined : wanted,
    unlinked: links.query.data !== undefined && !wanted,
    choose: (id?: string) => changeDraft({ ownerUserId: id }),
  };
}
export type Riders = ReturnType<typeof useRiders<Check>>;

export const waitingFor = (check?: Check) =>
  check?.query.isPending && !check.query.isPaused;
