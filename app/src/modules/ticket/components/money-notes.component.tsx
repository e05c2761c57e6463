import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { Standing } from '../hooks/ticket-standing.hook';
import { refundNote } from '../utils/money-text.util';
import { shortName } from '../utils/ticket-format.util';

/** Money that has gone back, is on its way, is with staff, or can be had in full. */
export function MoneyNotes({ standings }: { standings: Standing[] }) {
  const wording = useWording();
  const { t, date, list } = wording;
  const until = standings.find(each => each.fullRefundUntil)?.fullRefundUntil;
  return (
    <>
      {standings.map(({ ticket }) => {
        const stands = !['refunded', 'cancelled'].includes(ticket.status);
        const note =
          ticket.refund && refundNote(ticket.refund, wording, stands);
        return note ? (
          <Text
            key={ticket.id}
            size="label"
            ink={ticket.refund?.state === 'withStaff' ? 'warning' : 'text'}
          >
            {list([standings.length > 1 && shortName(ticket, wording), note])}
          </Text>
        ) : null;
      })}
      {until && (
        <Text size="label" bold ink="warning">
          {t('ticket.money.inFullUntil', { date: date(until) })}
        </Text>
      )}
    </>
  );
}
