import { selectUser } from '../../../core/session.slice';
import { useAppSelector } from '../../../core/store.hook';
import { changeDraft, useDraft } from '../../draft/hooks/draft.hook';
import { useLinks } from '../../link/repositories/link.repository';

/** Whom the pass in the draft is for. Their age decides its price and levels. */
export function usePassHolder() {
  const user = useAppSelector(selectUser);
  const { ownerUserId, pass } = useDraft();
  const linked = useLinks()
    .data?.map(({ other }) => ({ id: other.id, name: other.nameKanji }))
    .filter(({ name }) => name);
  const rider = linked?.find(({ id }) => id === ownerUserId);
  const unlinked = linked && !rider && !pass?.holderSettled;
  const id = unlinked ? undefined : ownerUserId;
  return {
    id,
    userId: id ?? user?.id,
    name: (id ? rider?.name : user?.nameKanji) ?? '',
    others: pass?.holderSettled ? undefined : linked,
    choose: (chosen?: string) =>
      changeDraft({
        ownerUserId: chosen,
        // One holder's enrolment says nothing of another's.
        pass: { ...pass, enrolledAt: undefined },
      }),
  };
}
