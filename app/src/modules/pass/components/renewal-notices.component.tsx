import type { Renewal } from '@railticket/contract';
import { addDays, isPass, schoolLevelOf } from '@railticket/rules';
import { Notice } from '../../../shared/components/notice.component';
import { SchoolNotice } from '../../../shared/components/pass-notes.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatYen } from '../../../shared/utils/format.util';

export function GapNotice({
  gap: { firstDate, lastDate },
}: {
  gap: { firstDate: string; lastDate: string };
}) {
  const { t, period, date } = useWording();
  return (
    <Notice
      tone="warning"
      title={t('pass.gap.title', { period: period(firstDate, lastDate) })}
      text={t('pass.gap.text', { date: date(addDays(lastDate, 1)) })}
    />
  );
}

/** Why the next pass has to be chosen again, or what its buyer should know of school. */
function ChoicesNotice({ renewal }: { renewal: Renewal }) {
  const { t } = useWording();
  const errorText = useErrorText();
  const { selection, quote, refusal, asksSchoolLevel, suggestedLevel } =
    renewal;
  const grownUp = refusal?.code === 'holderNotChild';
  const movesUp =
    isPass(selection) && suggestedLevel !== schoolLevelOf(selection);

  if (suggestedLevel && movesUp && (quote || grownUp)) {
    const level = t(`pass.levels.${suggestedLevel}`);
    return (
      <Notice icon="school" text={t('pass.renewal.nextLevel', { level })} />
    );
  }
  if (refusal) {
    const byAge: Partial<Record<typeof refusal.code, string>> = {
      holderNotChild: t('pass.renewal.noLongerChild'),
      holderIsChild: t('pass.renewal.stillChild'),
    };
    return (
      <Notice
        tone="warning"
        title={t('pass.renewal.changed')}
        text={byAge[refusal.code] ?? errorText(refusal)}
      />
    );
  }
  return quote && asksSchoolLevel ? (
    <Notice icon="school" text={t('pass.renewal.newSchoolYear')} />
  ) : (
    <SchoolNotice ofNext school={quote?.school} />
  );
}

/** Draws nothing for a pass that simply goes on. */
export function RenewalNotices({ renewal }: { renewal: Renewal }) {
  const { t, date } = useWording();
  const { quote, priceRise } = renewal;
  return (
    <>
      <ChoicesNotice renewal={renewal} />
      {priceRise && (
        <Notice
          icon="trending-up"
          text={t(quote ? 'pass.renewal.priceRise' : 'pass.renewal.laterRise', {
            date: date(priceRise.on, 'short'),
            later: formatYen(priceRise.toYen),
            now: formatYen(priceRise.fromYen),
          })}
        />
      )}
    </>
  );
}
