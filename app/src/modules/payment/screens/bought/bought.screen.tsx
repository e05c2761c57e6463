import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Button } from '../../../../shared/components/button.component';
import { Icon } from '../../../../shared/components/icon.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { OrderCard } from '../../components/order-card.component';
import { styles } from './bought.style';
import { useBoughtViewModel } from './bought.view-model';

/** The end of a purchase that has nothing to show at a gate yet: a later day's, or someone else's. */
export default function BoughtScreen() {
  const { t, date } = useWording();
  const model = useBoughtViewModel();
  if (!model) {
    return null;
  }
  const { purchase, renews, sentTo: name, firstDay, openTicket } = model;
  const news = name === undefined ? (renews ? 'renewed' : 'upcoming') : 'sent';
  const facts = { name, date: date(firstDay) };
  return (
    <Screen
      footer={
        <ActionBar>
          <Button label={t('payment.finish')} onPress={model.finish} />
        </ActionBar>
      }
    >
      <Column gap="sm" style={styles.headline} testID="bought">
        <Icon name="checkmark-circle" size={64} ink="success" />
        <Text size="heading" centred role="alert">
          {t(
            news === 'sent' ? 'payment.sentTo' : `payment.${news}Title`,
            facts,
          )}
        </Text>
        <Text ink="muted" centred>
          {t(`payment.${news}`, facts)}
        </Text>
      </Column>
      <OrderCard
        selections={purchase.checkout.selections}
        quotes={purchase.quotes}
      />
      <Column gap="sm">
        {openTicket && (
          <Button
            look="secondary"
            label={t(model.pass ? 'payment.viewPass' : 'payment.viewTicket')}
            onPress={openTicket}
          />
        )}
        <Button
          look="quiet"
          label={t('payment.receipt')}
          onPress={model.openReceipt}
        />
      </Column>
    </Screen>
  );
}
