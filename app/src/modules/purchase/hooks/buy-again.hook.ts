import type { Ticket } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../core/session.slice';
import { showToast } from '../../../shared/components/toast.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { useOnline } from '../../../shared/hooks/online.hook';
import { useLinks } from '../../link/repositories/link.repository';
import { useRecentTickets } from '../../ticket/repositories/ticket.repository';
import { choicesOf, prepareRepeat } from '../services/repeat-purchase.service';
import { ticketsToRepeat } from '../utils/repeat-purchase.util';

export function useBuyAgain() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const online = useOnline();
  const userId = useSelector(selectUser)?.id ?? '';
  const linked = useLinks().data?.map(({ other }) => other) ?? [];
  const recent = useRecentTickets().data ?? [];

  const repeat = useMutation({
    mutationFn: prepareRepeat,
    onSuccess(answer, wish) {
      if (!navigation.isFocused()) {
        return;
      }
      if ('checkout' in answer) {
        navigation.navigate('Payment', answer.checkout);
      } else if (wish.ticket.kind === 'discount') {
        const gone = answer.refusal.code === 'notFound';
        showToast(
          gone ? t('purchase.again.refused') : errorText(answer.refusal),
          'warning',
        );
        navigation.navigate('DiscountSearch');
      } else {
        navigation.navigate('BuySection', { ...choicesOf(wish), ...answer });
      }
    },
  });

  function offerOf(ticket: Ticket) {
    const rider = linked.find(({ id }) => id === ticket.ownerUserId);
    const tapped = repeat.variables?.ticket.id === ticket.id;
    const action = (back: boolean) => ({
      disabled: !online,
      busy: tapped && repeat.isPending && repeat.variables.back === back,
      onPress() {
        if (!repeat.isPending) {
          repeat.mutate({ ticket, back, ownerUserId: rider?.id });
        }
      },
    });
    return {
      ticket,
      riderName: rider?.nameKanji,
      error: tapped ? repeat.error : null,
      same: action(false),
      back: ticket.kind === 'discount' ? undefined : action(true),
    };
  }

  const riderIds = [userId, ...linked.map(({ id }) => id)];
  return ticketsToRepeat(recent, riderIds).map(offerOf);
}

export type RepeatOffer = ReturnType<typeof useBuyAgain>[number];
