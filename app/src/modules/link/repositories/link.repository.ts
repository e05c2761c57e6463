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
import { ON_SALE } from '../../../core/core-keys.constant';
import { linkKeys } from './link-keys.constant';

export type ActiveLink = Link & Required<Pick<Link, 'other'>>;

export const isActiveLink = (link: Link): link is ActiveLink =>
  link.state === 'active' && link.other !== undefined;

/** Active links and open invites. */
export const linksQuery = queryOptions({
  queryKey: linkKeys.all,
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
    const links = queryClient.invalidateQueries({ queryKey: linkKeys.all });
    // Renewals, offers and trip options for another rider all depend on the link.
    queryClient.invalidateQueries(
      { queryKey: [ON_SALE] },
      { cancelRefetch: false },
    );
    return links;
  });

export const invite = () => thenReload(send(createInvite));

export const findInviter = async (code: string) =>
  (await send(previewInvite, { body: { code } })).inviter;

/** A reply may be lost, now or on an earlier try, so the links have the last word. */
async function accept(code: string) {
  try {
    await thenReload(send(acceptInvite, { body: { code } }));
  } catch (error) {
    const links = await queryClient
      .fetchQuery({ ...linksQuery, networkMode: 'always' })
      .catch(() => []);
    if (!links.some(link => isActiveLink(link) && link.code === code)) {
      throw error;
    }
  }
}

/** What has already ended is the same outcome. */
const unlessEnded =
  (code: 'inviteInvalid' | 'notFound') => (error: unknown) => {
    if (!hasCode(error, code)) {
      throw error;
    }
  };

const decline = (code: string) =>
  send(declineInvite, { body: { code } }).catch(unlessEnded('inviteInvalid'));

export async function answerInvite(code: string, accepted: boolean) {
  await (accepted ? accept(code) : decline(code));
}

export const endLink = (id: string) =>
  thenReload(send(unlink, { params: { id } }).catch(unlessEnded('notFound')));
