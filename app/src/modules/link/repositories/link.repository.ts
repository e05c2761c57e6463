import {
  acceptInvite,
  createInvite,
  declineInvite,
  listLinks,
  previewInvite,
  unlink,
  type Link,
} from '@railticket/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryClient } from '../../../config/query-client';
import { hasCode } from '../../../core/api-error.util';
import { send } from '../../../core/api.service';

export type ActiveLink = Link & Required<Pick<Link, 'other'>>;

export const isActiveLink = (link: Link): link is ActiveLink =>
  link.state === 'active' && link.other !== undefined;

/** Active links and open invites. */
export const linksQuery = queryOptions({
  queryKey: ['links'],
  queryFn: async () => (await send(listLinks)).links,
  // The other rider can accept or unlink at any moment.
  staleTime: 0,
});

const onlyActive = (links: Link[]) => links.filter(isActiveLink);

/** The active links; `other` is the account at the far end. */
export const useLinks = () => useQuery({ ...linksQuery, select: onlyActive });

/** After a failure too, since a lost reply may have changed the links. */
const thenReload = <Reply>(change: Promise<Reply>) =>
  change.finally(() => {
    // A payer renews a rider's pass only while they are linked.
    queryClient.invalidateQueries({ queryKey: ['renewals'] });
    return queryClient.invalidateQueries({ queryKey: linksQuery.queryKey });
  });

export const invite = () => thenReload(send(createInvite));

export const findInviter = async (code: string) =>
  (await send(previewInvite, { body: { code } })).inviter;

export const answerInvite = (code: string, accept: boolean) =>
  thenReload(send(accept ? acceptInvite : declineInvite, { body: { code } }));

/** A link or invite that has already ended is the same outcome. */
export const endLink = (id: string) =>
  thenReload(
    send(unlink, { params: { id } }).catch(error => {
      if (!hasCode(error, 'notFound')) {
        throw error;
      }
    }),
  );
