import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { EmptyState, Loaded } from '../../../shared/components/state.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { saleRefusalOf } from '../utils/sale-refusal.util';

const FIRST_STEPS = ['BuySection', 'DiscountSearch'];

/** `Loaded`, for a price. What a sale rule refuses leads back to the choices, not to a retry. */
export function OnSale<Data>(props: ComponentProps<typeof Loaded<Data>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queries = useQueryClient();
  const errorText = useErrorText();
  const refusal = saleRefusalOf(props.query.error);
  if (!refusal) {
    return <Loaded {...props} />;
  }
  const chooseAgain = () => {
    // The first step still lists what has just been refused.
    queries.invalidateQueries();
    const first = navigation
      .getState()
      ?.routes.find(({ name }) => FIRST_STEPS.includes(name));
    navigation.dispatch(
      first ? StackActions.popTo(first.name, first.params) : StackActions.pop(),
    );
  };
  return (
    <EmptyState
      icon="ban-outline"
      title={t('payment.notOnSale')}
      text={errorText(refusal)}
    >
      <Button
        look="secondary"
        label={t('payment.chooseAgain')}
        onPress={chooseAgain}
      />
    </EmptyState>
  );
}
