import type { RefundSum } from '@railticket/contract';
import { Divider } from '../../../shared/components/card.component';
import { Fact } from '../../../shared/components/list-row.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatYen } from '../../../shared/utils/format.util';
import { deductionLines } from '../utils/money-text.util';

interface Props {
  sum: RefundSum;
  /** The provider could not pay it, so it must not read as returned. */
  withStaff: boolean;
}

export function RefundLines({ sum, withStaff }: Props) {
  const wording = useWording();
  const { t } = wording;
  return (
    <Column gap="xs" testID="refund-lines">
      <Fact label={t('ticket.refund.price')} value={formatYen(sum.priceYen)} />
      {deductionLines(sum, wording).map(line => (
        <Fact key={line.label} {...line} />
      ))}
      <Divider />
      <Fact
        strong
        label={t(withStaff ? 'ticket.refund.due' : 'ticket.refund.returned')}
        value={formatYen(sum.returnedYen)}
      />
      {sum.formula === 'months' && sum.usedMonths > 0 && (
        <Text size="label" ink="muted">
          {t('ticket.refund.monthsNote')}
        </Text>
      )}
    </Column>
  );
}
