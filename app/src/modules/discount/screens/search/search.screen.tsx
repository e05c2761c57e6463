import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/button.component';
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
import { ProductFacts } from '../../components/product-facts.component';
import { useAnswerLabel } from '../../hooks/answer-label.hook';
import { STEPS } from '../../utils/wizard.util';
import { useSearchViewModel } from './search.view-model';

export default function SearchScreen() {
  const { t } = useTranslation();
  const label = useAnswerLabel();
  const { network, steps, matches, restart, open } = useSearchViewModel();

  const wizard = steps.map(({ step, options, ...answer }, index) => (
    <Group
      key={step}
      title={t(`discount.steps.${step}`)}
      beside={
        <Text size="caption" ink="muted">
          {t('discount.step', { number: index + 1, of: STEPS.length })}
        </Text>
      }
    >
      <Pills
        label={t(`discount.steps.${step}`)}
        options={options.map(option => ({
          ...option,
          label: label(step, option.value),
        }))}
        {...answer}
      />
    </Group>
  ));
  const restartButton = restart && (
    <Button look="quiet" label={t('discount.restart')} onPress={restart} />
  );

  const results = (
    <Loaded query={matches}>
      {products =>
        products.length === 0 ? (
          <EmptyState
            icon="pricetags-outline"
            title={t('discount.none')}
            text={t('discount.noneHint')}
          >
            {restartButton}
          </EmptyState>
        ) : (
          <Group
            title={t('discount.found', { count: products.length })}
            beside={restartButton}
          >
            {products.map(product => (
              <TappableCard
                key={product.id}
                testID="discount"
                onPress={() => open(product)}
              >
                <Row>
                  <Column grow>
                    <ProductFacts product={product} />
                  </Column>
                  <Icon name="chevron-forward" size={18} ink="muted" />
                </Row>
              </TappableCard>
            ))}
          </Group>
        )
      }
    </Loaded>
  );

  return (
    <Screen>
      <Loaded query={network}>
        {() => (
          <>
            {wizard}
            {results}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
