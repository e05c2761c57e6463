import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '../../../../shared/components/card.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { Group } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { useErrorText } from '../../../../shared/hooks/error-text.hook';
import type { Riders } from './recipient.view-model';

export function RiderChoices({ all, chosen, unlinked, choose }: Riders) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const title = t('purchase.recipient.rider');
  return (
    <Group title={title}>
      {unlinked && (
        <Notice tone="warning" text={t('purchase.recipient.unlinked')} />
      )}
      <Column role="radiogroup" aria-label={title}>
        {all.map(rider => {
          const { id, name, refusal } = rider;
          return (
            <ChoiceCard
              key={id ?? 'myself'}
              chosen={rider === chosen}
              disabled={refusal !== undefined}
              onPress={() => choose(id)}
            >
              <Column gap="none">
                <Text bold ink={refusal ? 'muted' : 'text'}>
                  {id
                    ? name || t('purchase.recipient.unnamed')
                    : t('purchase.recipient.myself')}
                </Text>
                <Text size="label" ink="muted">
                  {id ? t('purchase.recipient.linked') : name}
                </Text>
              </Column>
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
        error={chosen?.quote?.error}
        onRetry={chosen?.quote?.refetch}
      />
      {chosen?.id && chosen.name ? (
        <Notice
          icon="paper-plane-outline"
          text={t('purchase.recipient.goesTo', { name: chosen.name })}
        />
      ) : null}
    </Group>
  );
}
