import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { EmptyState, Loaded } from '../../../shared/components/state.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { saleRefusalOf } from '../utils/sale-refusal.util';

type Props<Data> = ComponentProps<typeof Loaded<Data>> & {
  onChooseAgain: () => void;
};

/** `Loaded`, for a price. What a sale rule refuses leads back to the choices, not to a retry. */
export function OnSale<Data>({ onChooseAgain, ...props }: Props<Data>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const refusal = saleRefusalOf(props.query.error);
  if (!refusal) {
    return <Loaded {...props} />;
  }
  return (
    <EmptyState
      icon="ban-outline"
      title={t(
        refusal.code === 'dateOutOfRange'
          ? 'payment.dateGone'
          : 'payment.notOnSale',
      )}
      text={errorText(refusal)}
    >
      <Button
        look="secondary"
        label={t('payment.chooseAgain')}
        onPress={onChooseAgain}
      />
    </EmptyState>
  );
}
