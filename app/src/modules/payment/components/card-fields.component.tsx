import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoundField } from '../../../shared/components/bound-field.component';
import { ListCard } from '../../../shared/components/card.component';
import {
  ListRow,
  SwitchRow,
} from '../../../shared/components/list-row.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { space } from '../../../shared/theme/theme';
import type { PaymentMethodChoice } from '../hooks/payment-method.hook';

export function CardFields({
  onProviderPage,
  demo,
  control,
  saveCard,
  setSaveCard,
}: PaymentMethodChoice['newCard']) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {/* First, so that nobody can fill in a card without having seen it. */}
      <SwitchRow
        label={t('payment.saveCard')}
        value={saveCard}
        onChange={setSaveCard}
      />
      {onProviderPage ? (
        <ListRow
          icon="shield-checkmark-outline"
          label={t('payment.cardPage')}
          hint={t('payment.cardPageHint')}
        />
      ) : (
        <Column style={styles.fields}>
          <BoundField
            control={control}
            name="number"
            label={t('payment.cardNumber')}
            inputMode="numeric"
            autoComplete="cc-number"
          />
          <Row wrap gap="md" style={styles.pair}>
            <View style={styles.half}>
              <BoundField
                control={control}
                name="expiry"
                label={t('payment.expiry')}
                placeholder={t('payment.expiryPlaceholder')}
                inputMode="numeric"
                autoComplete="cc-exp"
              />
            </View>
            <View style={styles.half}>
              <BoundField
                control={control}
                name="cvc"
                label={t('payment.cvc')}
                inputMode="numeric"
                autoComplete="cc-csc"
                secureTextEntry
              />
            </View>
          </Row>
          {/* Not the number's hint, which its error would replace. */}
          {demo && (
            <Text size="label" ink="muted">
              {t('payment.testCard')}
            </Text>
          )}
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fields: { padding: space.lg },
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 130 },
});
