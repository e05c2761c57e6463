import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '../../../shared/components/card.component';
import { Icon, type IconName } from '../../../shared/components/icon.component';
import { Group } from '../../../shared/components/screen.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Loaded } from '../../../shared/components/state.component';
import { Text } from '../../../shared/components/text.component';
import {
  NEW_CARD,
  WALLET,
  type PaymentMethodChoice,
} from '../hooks/payment-method.hook';
import { cardName } from '../utils/card-name.util';
import { CardFields } from './card-fields.component';

export function MethodChoices({ method }: { method: PaymentMethodChoice }) {
  const { t } = useTranslation();
  const choice = (id: string, icon: IconName, label: string) => (
    <ChoiceCard
      key={id}
      chosen={method.chosen === id}
      onPress={() => method.pick(id)}
    >
      <Row spread>
        <Text bold>{label}</Text>
        <Icon name={icon} ink="muted" />
      </Row>
    </ChoiceCard>
  );
  return (
    <Group title={t('payment.method')}>
      <Loaded query={method.cards}>
        {({ cards }) => (
          <>
            <Column gap="sm" role="radiogroup" aria-label={t('payment.method')}>
              {cards.map(card => choice(card.id, 'card', cardName(card)))}
              {choice(WALLET, 'qr-code-outline', t('payment.wallet'))}
              {choice(
                NEW_CARD,
                'card-outline',
                t(cards.length > 0 ? 'payment.anotherCard' : 'payment.card'),
              )}
            </Column>
            {method.chosen === NEW_CARD && <CardFields {...method.newCard} />}
          </>
        )}
      </Loaded>
    </Group>
  );
}
