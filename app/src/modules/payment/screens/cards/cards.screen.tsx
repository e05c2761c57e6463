import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/components/button.component';
import { ListCard } from '../../../../shared/components/card.component';
import { ListRow } from '../../../../shared/components/list-row.component';
import { Screen } from '../../../../shared/components/screen.component';
import { ConfirmSheet } from '../../../../shared/components/sheet.component';
import {
  EmptyState,
  Loaded,
} from '../../../../shared/components/state.component';
import { Text } from '../../../../shared/components/text.component';
import { useCardsViewModel } from './cards.view-model';

export default function CardsScreen() {
  const { t } = useTranslation();
  const { query, saved, removal } = useCardsViewModel();
  return (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>
        {() =>
          saved.length === 0 ? (
            <EmptyState
              icon="card-outline"
              title={t('payment.noCards')}
              text={t('payment.addCardHint')}
            />
          ) : (
            <>
              <ListCard>
                {saved.map(card => (
                  <ListRow
                    key={card.id}
                    icon="card"
                    label={card.name}
                    hint={card.hint}
                  >
                    <IconButton
                      icon="trash-outline"
                      ink="danger"
                      label={t('payment.removeNamed', { card: card.name })}
                      onPress={() => removal.ask(card)}
                    />
                  </ListRow>
                ))}
              </ListCard>
              <Text size="label" ink="muted">
                {t('payment.addCardHint')}
              </Text>
            </>
          )
        }
      </Loaded>
      {removal.card && (
        <ConfirmSheet
          open
          danger
          title={t('payment.removeNamed', { card: removal.card.name })}
          text={t('payment.removeText')}
          confirmLabel={t('payment.remove')}
          busy={removal.busy}
          error={removal.error}
          onConfirm={removal.confirm}
          onClose={() => removal.ask()}
        />
      )}
    </Screen>
  );
}
