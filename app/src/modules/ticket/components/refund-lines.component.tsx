import type { RefundSum, Ticket } from '@railticket/contract';
import { isPass } from '@railticket/rules';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../../shared/components/card.component';
import { Fact } from '../../../shared/components/list-row.component';
import { Text } from '../../../shared/components/text.component';
import { formatYen } from '../../../shared/utils/format.util';

export function RefundLines({
  ticket,
  sum,
}: {
  ticket: Ticket;
  sum: RefundSum;
}) {
  const { t } = useTranslation();
  const { priceYen, usedMonths, oneMonthYen, feeYen, returnedYen } = sum;
  const paidByOwner = ticket.payerUserId === ticket.ownerUserId;
  return (
    <Card testID="refund-lines">
      <Fact label={t('ticket.refund.price')} value={formatYen(priceYen)} />
      {isPass(ticket) && (
        <Fact
          label={t('ticket.refund.usedMonths', {
            months: t('common.months', { count: usedMonths }),
            price: formatYen(oneMonthYen),
          })}
          value={formatYen(-usedMonths * oneMonthYen)}
        />
      )}
      <Fact label={t('ticket.refund.fee')} value={formatYen(-feeYen)} />
      <Divider />
      <Fact
        strong
        label={t('ticket.refund.returned')}
        value={formatYen(returnedYen)}
      />
      {usedMonths > 0 && (
        <Text size="label" ink="muted">
          {t('ticket.refund.monthsNote')}
        </Text>
      )}
      {returnedYen > 0 && (
        <Text size="label" ink="muted">
          {t(
            paidByOwner
              ? 'ticket.refund.toYourMethod'
              : 'ticket.refund.toPayer',
          )}
        </Text>
      )}
    </Card>
  );
}
