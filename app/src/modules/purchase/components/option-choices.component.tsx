import { StyleSheet } from 'react-native';
import { Badge } from '../../../shared/components/badge.component';
import { ChoiceCard } from '../../../shared/components/card.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useTicketConditions } from '../../../shared/components/ticket-conditions.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatYen } from '../../../shared/utils/format.util';
import type { Advice } from '../hooks/trip-advice.hook';
import { optionTerms, optionTitle } from '../utils/trip-wording.util';
import { PricedTitle } from './priced-title.component';

/** The cheaper ways to buy the trip, each with its saving and its conditions, and the plain one. */
export function OptionChoices({
  choice: { offered, chosen, plain },
  onChoose,
}: Pick<Advice, 'choice' | 'onChoose'>) {
  const wording = useWording();
  const { t } = wording;
  const conditionsOf = useTicketConditions();
  return (
    <Column role="radiogroup" aria-label={t('purchase.option.title')}>
      {offered.map(option => {
        const savingYen = plain.totalYen - option.totalYen;
        const terms = optionTerms(wording, option, conditionsOf);
        const title = optionTitle(wording, option);
        return (
          <ChoiceCard
            key={option.key}
            testID={`option-${option.key}`}
            chosen={option === chosen}
            style={styles.option}
            onPress={() => onChoose(option.key)}
          >
            {savingYen > 0 ? (
              <>
                <Row wrap spread>
                  <Badge
                    tone="success"
                    icon="pricetag"
                    label={t('purchase.option.saving', {
                      saving: formatYen(savingYen),
                    })}
                  />
                  <Text size="heading">{formatYen(option.totalYen)}</Text>
                </Row>
                <Text bold>{title}</Text>
              </>
            ) : (
              <PricedTitle title={title} priceYen={option.totalYen} />
            )}
            {terms.length > 0 && (
              <Text size="label" ink="muted">
                {terms.join('\n')}
              </Text>
            )}
          </ChoiceCard>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ option: { alignItems: 'flex-start' } });
