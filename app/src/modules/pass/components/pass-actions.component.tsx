import { ListCard } from '../../../shared/components/card.component';
import { ListRow } from '../../../shared/components/list-row.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { usePassActionsViewModel } from './pass-actions.view-model';

/** The ways on from a pass's details. Draws nothing for a ticket, or a pass that is done with. */
export function PassActions(model: ReturnType<typeof usePassActionsViewModel>) {
  const { t, date } = useWording();
  const { online, shownElsewhere, opensOn, renew, chooseAgain, change } = model;
  return renew || opensOn || change ? (
    <ListCard>
      {(renew || opensOn) && (
        <ListRow
          icon="refresh"
          label={t('pass.renewal.renew')}
          hint={opensOn && t('pass.renewal.opensOn', { date: date(opensOn) })}
          disabled={!online || !renew}
          onPress={renew}
        />
      )}
      {chooseAgain && (
        <ListRow
          icon="calendar-outline"
          label={t('pass.renewal.otherTerm')}
          disabled={!online}
          onPress={chooseAgain}
        />
      )}
      {change && (
        <ListRow
          icon="swap-horizontal"
          label={t('pass.change.action')}
          hint={t(
            shownElsewhere ? 'errors.notDisplayPhone' : 'pass.change.hint',
          )}
          disabled={!online || shownElsewhere}
          onPress={change}
        />
      )}
    </ListCard>
  ) : null;
}
