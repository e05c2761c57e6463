import {
  acceptInvite,
  createInvite,
  declineInvite,
  listLinks,
  previewInvite,
  unlink,
} from '@railticket/contract';
import type { Mount } from '../../core/http/mount';
import type { LinkService } from './link.service';

export function mountLinkRoutes(mount: Mount, links: LinkService) {
  mount(createInvite, ({ user }) => links.invite(user.id));
  mount(previewInvite, ({ user, body }) => links.preview(user, body.code));
  mount(acceptInvite, ({ user, body }) => links.accept(user, body.code));
  mount(declineInvite, ({ user, body }) => links.decline(user, body.code));
  mount(listLinks, async ({ user }) => ({ links: await links.list(user.id) }));
  mount(unlink, ({ user, params }) => links.unlink(user.id, params.id));
}
