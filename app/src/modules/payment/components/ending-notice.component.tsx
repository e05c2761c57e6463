import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/notice.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import type { Ending } from '../store/purchase.schema';

interface Props {
  ending: Exclude<Ending, { reason: 'paid' }>;
  /** Names the order, where it is not the one on screen. */
  orderName?: string;
  children?: ReactNode;
}

/** Why a purchase bought nothing, and what became of the money. */
export function EndingNotice({ ending, orderName, children }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();

  function word() {
    if (ending.reason !== 'refused') {
      const { reason } = ending;
      return {
        tone: reason === 'declined' ? 'danger' : 'warning',
        title: t(`payment.${reason}Title`),
        text: t(
          orderName && reason === 'declined'
            ? 'payment.notCharged'
            : `payment.${reason}`,
        ),
      } as const;
    }
    const why = errorText(ending.refusal);
    return ending.refusal.code === 'priceChanged' && !orderName
      ? ({
          tone: 'warning',
          title: t('payment.priceChangedTitle'),
          text: t('payment.confirmAgain'),
        } as const)
      : ({
          tone: 'danger',
          title: t('payment.notBought'),
          text: `${why}\n${t('payment.notCharged')}`,
        } as const);
  }

  const { text, ...heading } = word();
  return (
    <Notice {...heading} text={orderName ? `${orderName}\n${text}` : text}>
      {children}
    </Notice>
  );
}
