import type { Quote } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../core/session.slice';
import { Card, Divider } from '../../../shared/components/card.component';
import { ItemSummary } from '../../../shared/components/item-summary.component';
import { Fact } from '../../../shared/components/list-row.component';
import type { Checkout } from '../../../shared/routes/routes.type';
import { formatYen } from '../../../shared/utils/format.util';
import { useRiderName } from '../hooks/rider-name.hook';

interface Props {
  quote: Quote;
  checkout: Checkout;
}

export function OrderCard({ quote, checkout }: Props) {
  const { t } = useTranslation();
  const { selection, ownerUserId } = checkout;
  const linkedName = useRiderName(ownerUserId);
  const ownName = useSelector(selectUser)?.nameKanji;
  // A pass keeps the name that it is bought with, so the payer sees their own too.
  const riderName = ownerUserId ? linkedName : quote.item.personal && ownName;
  return (
    <Card testID="order">
      <ItemSummary {...quote} selection={selection} />
      <Divider />
      {riderName ? <Fact label={t('payment.rider')} value={riderName} /> : null}
      <Fact
        strong
        label={t('common.total')}
        value={formatYen(quote.priceYen)}
      />
    </Card>
  );
}
