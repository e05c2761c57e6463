import { Card } from '../../../../shared/components/card.component';
import { Icon } from '../../../../shared/components/icon.component';
import { ItemSummary } from '../../../../shared/components/item-summary.component';
import { Column, Row } from '../../../../shared/components/stack.component';
import { Loaded } from '../../../../shared/components/state.component';
import { Tappable } from '../../../../shared/components/tappable.component';
import { MoneyNotes } from '../../components/money-notes.component';
import { RefundLines } from '../../components/refund-lines.component';
import { StateBadge } from '../../components/state-badge.component';
import type { RefundRow } from './refund.view-model';

/** One ticket with its own fee. Among several, it can be ticked or left. */
export function RefundCard({
  standing,
  chosen,
  sum,
  toggle,
  alone,
}: RefundRow & { alone: boolean }) {
  const { ticket, refundable, state } = standing;
  const summary = <ItemSummary {...ticket} />;
  return (
    <Card testID="refund-ticket">
      {alone || !refundable ? (
        summary
      ) : (
        <Tappable role="checkbox" aria-checked={chosen} onPress={toggle}>
          <Row gap="md">
            <Icon
              name={chosen ? 'checkbox' : 'square-outline'}
              size={24}
              ink={chosen ? 'accent' : 'muted'}
            />
            <Column grow>{summary}</Column>
          </Row>
        </Tappable>
      )}
      {!refundable && (
        <Row>
          <StateBadge state={state} />
        </Row>
      )}
      {chosen && (refundable || sum.data) && (
        <Loaded query={sum}>
          {data => (
            <RefundLines
              sum={data}
              withStaff={ticket.refund?.state === 'withStaff'}
            />
          )}
        </Loaded>
      )}
      <MoneyNotes standings={[standing]} />
    </Card>
  );
}
