import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ChoiceCard,
  ListCard,
} from '../../../../shared/components/card.component';
import { ListRow } from '../../../../shared/components/list-row.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { Group } from '../../../../shared/components/screen.component';
import { Column, Row } from '../../../../shared/components/stack.component';
import { Loaded } from '../../../../shared/components/state.component';
import { Text } from '../../../../shared/components/text.component';
import { useErrorText } from '../../../../shared/hooks/error-text.hook';
import { formatYen } from '../../../../shared/utils/format.util';
import type { People, Riders } from './riders.hook';

/** `children` say what follows from the choice. */
type Props = Riders & { children?: ReactNode };

export function RiderChoices({
  all,
  chosen,
  unlinked,
  choose,
  children,
}: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const title = t('purchase.recipient.rider');
  const prices = new Set(
    all.flatMap(rider => (rider.refusal ? [] : (rider.priceYen ?? []))),
  );
  return (
    <Group title={title}>
      {unlinked && (
        <Notice tone="warning" text={t('purchase.recipient.unlinked')} />
      )}
      <Column role="radiogroup" aria-label={title}>
        {all.map(rider => {
          const { id, name, refusal, priceYen } = rider;
          return (
            <ChoiceCard
              key={id ?? 'myself'}
              chosen={rider === chosen}
              disabled={refusal !== undefined}
              onPress={() => choose(id)}
            >
              <Row wrap spread>
                <Column gap="none" style={styles.name}>
                  <Text bold ink={refusal ? 'muted' : 'text'}>
                    {id
                      ? name || t('purchase.recipient.unnamed')
                      : t('purchase.recipient.myself')}
                  </Text>
                  <Text size="label" ink="muted">
                    {id ? t('purchase.recipient.linked') : name}
                  </Text>
                </Column>
                {prices.size > 1 && !refusal && priceYen !== undefined && (
                  <Text bold>{formatYen(priceYen)}</Text>
                )}
              </Row>
              {refusal && (
                <Text size="label" ink="warning">
                  {errorText(refusal)}
                </Text>
              )}
            </ChoiceCard>
          );
        })}
      </Column>
      <ErrorNotice
        error={chosen?.query.error}
        onRetry={chosen?.query.refetch}
      />
      {children}
      {chosen?.id && chosen.name ? (
        <Notice
          icon="paper-plane-outline"
          text={t('purchase.recipient.goesTo', { name: chosen.name })}
        />
      ) : null}
    </Group>
  );
}

export function LinkAnother({ query, open }: People['links']) {
  const { t } = useTranslation();
  return (
    <Loaded query={query}>
      {linked => (
        <ListCard>
          <ListRow
            icon="person-add-outline"
            label={t('purchase.recipient.link')}
            hint={
              linked.length > 0 ? undefined : t('purchase.recipient.linkHint')
            }
            onPress={open}
          />
        </ListCard>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
