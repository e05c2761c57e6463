import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { Column } from '../../../shared/components/stack.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { PassChange } from '../hooks/pass-change.hook';

export function ChangeNotice({ change }: { change: PassChange }) {
  const { t, scope, date } = useWording();
  const { old, startsToday, later } = change;
  return (
    <Column>
      <Notice
        icon="swap-horizontal"
        title={t('pass.change.replacing', { section: scope(old.item) })}
        text={t(startsToday ? 'pass.change.today' : 'pass.change.upcoming', {
          date: date(old.validFrom, 'short'),
        })}
      />
      {later && (
        <Notice
          tone="warning"
          text={t('pass.change.laterPass', {
            date: date(later.validFrom, 'short'),
          })}
        >
          <Button
            look="secondary"
            label={t('pass.change.laterInstead')}
            onPress={later.changeInstead}
          />
        </Notice>
      )}
    </Column>
  );
}
