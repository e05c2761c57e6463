import type { PassKind, Route } from '@railticket/contract';
import { Badge } from '../../../shared/components/badge.component';
import { Button } from '../../../shared/components/button.component';
import { ChoiceCard } from '../../../shared/components/card.component';
import { Group } from '../../../shared/components/screen.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatKm, formatYen } from '../../../shared/utils/format.util';
import type { PricedProduct } from '../utils/pass-choice.util';

interface Props {
  products: PricedProduct[];
  limitsKm?: Record<PassKind, number>;
  chosen?: PassKind;
  /** A route on which a product that is greyed here can be bought. */
  shorterRoute?: Route;
  onChoose: (kind: PassKind) => void;
  onSwitchRoute: (route: Route) => void;
}

export function ProductChoices({
  products,
  limitsKm,
  chosen,
  shorterRoute,
  onChoose,
  onSwitchRoute,
}: Props) {
  const { t } = useWording();
  const errorText = useErrorText();
  return (
    <Group title={t('pass.product')}>
      <Column role="radiogroup" aria-label={t('pass.product')}>
        {products.map(
          ({ offer: { kind, refusal }, chosenTerm, cheaperByYen }) => (
            <ChoiceCard
              key={kind}
              testID={`pass-${kind}`}
              chosen={kind === chosen && !refusal}
              disabled={refusal !== undefined}
              onPress={() => onChoose(kind)}
            >
              <Row wrap spread>
                <Text bold ink={refusal ? 'muted' : 'text'}>
                  {t(`pass.kinds.${kind}`)}
                </Text>
                {chosenTerm && (
                  <Text bold>{formatYen(chosenTerm.priceYen)}</Text>
                )}
              </Row>
              <Row wrap spread>
                <Text size="caption" ink="muted">
                  {refusal
                    ? errorText(refusal)
                    : limitsKm && t('pass.upTo', { limit: limitsKm[kind] })}
                </Text>
                {cheaperByYen !== undefined && (
                  <Badge
                    tone="success"
                    label={t('pass.cheaper', {
                      saving: formatYen(cheaperByYen),
                    })}
                  />
                )}
              </Row>
            </ChoiceCard>
          ),
        )}
      </Column>
      {shorterRoute && (
        <Button
          look="secondary"
          icon="git-branch-outline"
          label={t('pass.useShorter', {
            km: formatKm(shorterRoute.operatingKm),
          })}
          onPress={() => onSwitchRoute(shorterRoute)}
        />
      )}
    </Group>
  );
}
