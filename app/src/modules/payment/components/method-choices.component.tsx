import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { ChoiceCard } from '../../../shared/components/card.component';
import { Icon, type IconName } from '../../../shared/components/icon.component';
import { Notice } from '../../../shared/components/notice.component';
import { Group } from '../../../shared/components/screen.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { LoadingState } from '../../../shared/components/state.component';
import { Text } from '../../../shared/components/text.component';
import type { PaymentMethodChoice } from '../hooks/payment-method.hook';
import { NEW_CARD, WALLET } from '../utils/payment-method.constant';
import { CardFields } from './card-fields.component';

export function MethodChoices({ method }: { method: PaymentMethodChoice }) {
  const { t } = useTranslation();
  const { query, saved } = method.cards;
  const choice = (id: string, icon: IconName, label: string, hint?: string) => (
    <ChoiceCard
      key={id}
      chosen={method.chosen === id}
      onPress={() => method.pick(id)}
    >
      <Row spread>
        <Text bold>{label}</Text>
        <Icon name={icon} ink="muted" />
      </Row>
      {hint ? (
        <Text size="label" ink="muted">
          {hint}
        </Text>
      ) : null}
    </ChoiceCard>
  );
  return (
    <Group title={t('payment.method')}>
      <Column gap="sm" role="radiogroup" aria-label={t('payment.method')}>
        {saved.map(card => choice(card.id, 'card', card.name, card.hint))}
        {choice(WALLET, 'qr-code-outline', t('payment.wallet'))}
        {query.data &&
          choice(
            NEW_CARD,
            'card-outline',
            t(saved.length > 0 ? 'payment.anotherCard' : 'payment.card'),
          )}
      </Column>
      {method.chosen === NEW_CARD && <CardFields {...method.newCard} />}
      {!query.data &&
        (query.isFetching ? (
          <LoadingState />
        ) : (
          <Notice tone="warning" text={t('payment.cardsNotLoaded')}>
            <Button
              look="secondary"
              label={t('common.retry')}
              onPress={() => query.refetch()}
            />
          </Notice>
        ))}
    </Group>
  );
}
