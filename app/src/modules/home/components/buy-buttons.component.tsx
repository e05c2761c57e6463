import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TappableCard } from '../../../shared/components/card.component';
import { Icon } from '../../../shared/components/icon.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { space } from '../../../shared/theme/theme';
import { themedStyles } from '../../../shared/theme/theme.hook';

export function BuyButtons({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const leadInk = disabled ? 'muted' : 'onAccent';
  const others = [
    {
      icon: 'id-card-outline',
      label: t('home.buyPass'),
      open: () => navigation.navigate('BuySection', { forPass: true }),
    },
    {
      icon: 'pricetags-outline',
      label: t('home.buyDiscount'),
      open: () => navigation.navigate('DiscountSearch'),
    },
  ] as const;

  return (
    <Column>
      <TappableCard
        aria-label={t('home.buyTicket')}
        disabled={disabled}
        style={!disabled && styles.lead}
        onPress={() => navigation.navigate('BuySection')}
      >
        <Row gap="md">
          <Icon name="ticket" size={32} ink={leadInk} />
          <Column grow gap="none">
            <Text size="heading" ink={leadInk}>
              {t('home.buyTicket')}
            </Text>
            <Text size="label" ink={leadInk}>
              {t('home.buyTicketHint')}
            </Text>
          </Column>
          <Icon name="arrow-forward" ink={leadInk} />
        </Row>
      </TappableCard>
      <Row wrap gap="md">
        {others.map(({ icon, label, open }) => (
          <TappableCard
            key={icon}
            disabled={disabled}
            style={styles.other}
            onPress={open}
          >
            <Icon name={icon} ink={disabled ? 'muted' : 'accent'} />
            <Text size="label" bold ink={disabled ? 'muted' : 'text'}>
              {label}
            </Text>
          </TappableCard>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(colours => ({
  lead: { backgroundColor: colours.accent },
  other: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
}));
