import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TappableCard } from '../../../shared/components/card.component';
import { Icon } from '../../../shared/components/icon.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { radius, space } from '../../../shared/theme/theme';
import { themedStyles } from '../../../shared/theme/theme.hook';

/** Stays at the foot of Home, however many cards and notices lie above it. */
export function BuyTicketBar({
  online,
  sellsExpress = true,
  buy,
}: {
  online: boolean;
  sellsExpress?: boolean;
  buy: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hint = sellsExpress
    ? 'home.buyTicketHint'
    : 'purchase.trip.withoutExpress';
  const ink = online ? 'onAccent' : 'muted';
  return (
    <View style={styles.bar}>
      <TappableCard
        aria-label={t('home.buyTicket')}
        disabled={!online}
        style={[styles.lead, online && styles.ready]}
        onPress={buy}
      >
        <Row gap="md">
          <Icon
            name={online ? 'ticket' : 'cloud-offline-outline'}
            size={28}
            ink={ink}
          />
          <Column grow gap="none">
            <Text bold ink={ink} maxScale={1.5}>
              {t('home.buyTicket')}
            </Text>
            <Text size="caption" ink={ink} maxScale={1.5}>
              {t(online ? hint : 'home.buyOffline')}
            </Text>
          </Column>
          {online && <Icon name="arrow-forward" ink={ink} />}
        </Row>
      </TappableCard>
    </View>
  );
}

interface Props {
  online: boolean;
  /** Each is missing where the railway sells no such product. */
  pass?: () => void;
  discount?: () => void;
}

export function OtherBuyButtons({ online, pass, discount }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const all = [
    { icon: 'id-card-outline', label: t('home.buyPass'), open: pass },
    { icon: 'pricetags-outline', label: t('home.buyDiscount'), open: discount },
  ] as const;
  const others = all.filter(({ open }) => open);
  return others.length === 0 ? null : (
    <Row wrap gap="md">
      {others.map(({ icon, label, open }) => (
        <TappableCard
          key={icon}
          disabled={!online}
          style={styles.other}
          onPress={open}
        >
          <Icon name={icon} ink={online ? 'accent' : 'muted'} />
          <Text size="label" bold ink={online ? 'text' : 'muted'}>
            {label}
          </Text>
        </TappableCard>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  bar: {
    paddingVertical: space.sm,
    paddingHorizontal: space.gutter,
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
  },
  lead: {
    paddingVertical: space.sm,
    borderRadius: radius.inner,
    boxShadow: 'none',
  },
  ready: { backgroundColor: colours.accent },
  other: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
}));
