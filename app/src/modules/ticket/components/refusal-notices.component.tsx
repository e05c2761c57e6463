import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { LateRefusal } from '../store/ticket-refusal.slice';

interface Props {
  refusals: LateRefusal[];
  onDismiss?: (ticketId: string) => void;
}

/** Stamps and refunds that were not made. They stay, since the rider may have left believing otherwise. */
export function RefusalNotices({ refusals, onDismiss }: Props) {
  const { t, list, name, scope } = useWording();
  const errorText = useErrorText();
  return refusals.map(({ ticketId, kind, item, refusal }) => (
    <Notice
      key={ticketId}
      tone="danger"
      title={list([
        t(`ticket.refused.${kind}`),
        item && name(item),
        item && scope(item),
      ])}
      text={
        refusal.code === 'priceChanged'
          ? t('ticket.refund.changed')
          : errorText(refusal)
      }
    >
      {onDismiss && (
        <Button
          look="secondary"
          label={t('ticket.refused.dismiss')}
          onPress={() => onDismiss(ticketId)}
        />
      )}
    </Notice>
  ));
}
