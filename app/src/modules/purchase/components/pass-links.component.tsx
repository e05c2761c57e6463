import { type PassKind, type RouteOffers } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../shared/components/card.component';
import { Icon } from '../../../shared/components/icon.component';
import { Group } from '../../../shared/components/screen.component';
import { Column } from '../../../shared/components/stack.component';
import { Tappable } from '../../../shared/components/tappable.component';
import { Text } from '../../../shared/components/text.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { space } from '../../../shared/theme/theme';
import { PricedTitle } from './priced-title.component';

interface Props {
  offers: RouteOffers;
  /** The pass products that the railway prices. */
  kinds: PassKind[];
  onOpen: (kind: PassKind) => void;
}

/** A pass over its limit opens too: its screen offers what can be bought instead. */
export function PassLinks({ offers, kinds, onOpen }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return kinds.length === 0 ? null : (
    <Group
      title={t('purchase.product.passes')}
      beside={
        <Text size="caption" ink="muted">
          {t('purchase.product.passBasis')}
        </Text>
      }
    >
      <ListCard>
        {kinds.map(kind => {
          const { quote, refusal } = offers[kind];
          return (
            <Tappable
              key={kind}
              testID={`product-${kind}`}
              style={styles.row}
              onPress={() => onOpen(kind)}
            >
              <Column grow gap="none">
                <PricedTitle
                  title={t(`pass.kinds.${kind}`)}
                  priceYen={quote?.priceYen}
                />
                {refusal && (
                  <Text size="label" ink="muted">
                    {errorText(refusal)}
                  </Text>
                )}
              </Column>
              <Icon name="chevron-forward" size={18} ink="muted" />
            </Tappable>
          );
        })}
      </ListCard>
    </Group>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
});
