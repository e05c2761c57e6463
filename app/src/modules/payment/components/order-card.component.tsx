import type { Quote, Selection } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../../shared/components/card.component';
import { ItemSummary } from '../../../shared/components/item-summary.component';
import { Fact } from '../../../shared/components/list-row.component';
import { formatYen } from '../../../shared/utils/format.util';

interface Props {
  quote: Quote;
  selection: Selection;
  riderName?: string;
}

export function OrderCard({ quote, selection, riderName }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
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
