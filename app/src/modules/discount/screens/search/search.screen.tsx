import { useTranslation } from 'react-i18next';
import { TappableCard } from '../../../../shared/components/card.component';
import { Icon } from '../../../../shared/components/icon.component';
import { Pills } from '../../../../shared/components/pills.component';
import { Group, Screen } from '../../../../shared/components/screen.component';
import { Column, Row } from '../../../../shared/components/stack.component';
import {
  EmptyState,
  Loaded,
} from '../../../../shared/components/state.component';
import { Text } from '../../../../shared/components/text.component';
import { AnswerChips } from '../../components/answer-chips.component';
import { ProductFacts } from '../../components/product-facts.component';
import { STEPS } from '../../utils/wizard.util';
import { useSearchViewModel } from './search.view-model';

export default function SearchScreen() {
  const { t } = useTranslation();
  const { network, onSale, matches, earlier, question, label, factsOf, open } =
    useSearchViewModel();

  const asked = question && (
    <Group
      title={t(`discount.steps.${question.step}`)}
      beside={
        <Text size="caption" ink="muted">
          {t('discount.step', { number: question.number, of: STEPS.length })}
        </Text>
      }
    >
      <Pills
        label={t(`discount.steps.${question.step}`)}
        options={question.options.map(option => ({
          ...option,
          label: label(question.step, option.value),
        }))}
        value={undefined}
        onChange={question.onAnswer}
      />
    </Group>
  );

  const drawMatches = () =>
    matches.length === 0 ? (
      <EmptyState
        icon="pricetags-outline"
        title={t('discount.none')}
        text={t('discount.noneHint')}
      />
    ) : (
      <>
        {asked}
        <Group title={t('discount.found', { count: matches.length })}>
          {matches.map(product => (
            <TappableCard
              key={product.id}
              testID="discount"
              onPress={() => open(product)}
            >
              <Row>
                <Column grow>
                  <ProductFacts {...factsOf(product)} />
                </Column>
                <Icon name="chevron-forward" size={18} ink="muted" />
              </Row>
            </TappableCard>
          ))}
        </Group>
      </>
    );

  return (
    <Screen>
      <AnswerChips label={label} {...earlier} />
      <Loaded query={network}>
        {() => <Loaded query={onSale}>{drawMatches}</Loaded>}
      </Loaded>
    </Screen>
  );
}
