import type { Language, Ticket } from '@railticket/contract';
import { reportCrash } from '../../../core/crash-report.service';
import { pushChannel } from '../../../core/push-channel.service';
import { selectUser } from '../../../core/session.slice';
import { select } from '../../../core/store-access.service';
import { i18n } from '../../../shared/texts/i18n';
import { wordingIn } from '../../../shared/utils/wording.util';

/** One message for each order that someone else bought for this rider. */
export function announceGifts(arrivals: Ticket[]) {
  const userId = select(selectUser)?.id;
  const gifts = arrivals.filter(
    ({ id, order, ownerUserId, payerUserId, usedAt }) =>
      ownerUserId === userId &&
      payerUserId !== userId &&
      order.ticketIds[0] === id &&
      !usedAt,
  );
  for (const { id, item } of gifts) {
    const { t, list, name, scope } = wordingIn(i18n.language as Language);
    pushChannel
      .show({
        id: `received:${id}`,
        title: t('ticket.received'),
        body: list([name(item), scope(item)]),
        channelName: t('settings.notificationChannel'),
        opens: { screen: 'TicketDisplay', ticketId: id },
      })
      .catch(reportCrash);
  }
}
