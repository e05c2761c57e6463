import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { Icon } from '../../../../shared/components/icon.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Text } from '../../../../shared/components/text.component';
import type { ScreenProps } from '../../../../shared/routes/routes.type';

export default function SentScreen({ route: { params } }: ScreenProps<'Sent'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ticketId, riderName: name } = params;
  return (
    <Screen>
      <Card>
        <Icon name="checkmark-circle" size={48} ink="success" />
        <Text size="heading" role="alert">
          {t('payment.sentTo', { name })}
        </Text>
        <Text ink="muted">{t('payment.sent', { name })}</Text>
      </Card>
      <Button label={t('payment.finish')} onPress={() => navigation.goBack()} />
      <Button
        look="secondary"
        label={t('payment.receipt')}
        onPress={() => navigation.navigate('Receipt', { ticketId })}
      />
    </Screen>
  );
}
