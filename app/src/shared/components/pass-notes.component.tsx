import type { PassFacts, Quote, ReplacedPass } from '@railticket/contract';
import type { ReactNode } from 'react';
import { useWording } from '../hooks/wording.hook';
import { formatYen } from '../utils/format.util';
import { Card, Divider } from './card.component';
import { Fact } from './list-row.component';
import { Notice } from './notice.component';
import { Text } from './text.component';

interface SchoolProps extends Pick<PassFacts, 'school'> {
  /** It stands beside the pass in use, but is about the one that would follow. */
  ofNext?: boolean;
}

export function SchoolNotice({ school, ofNext }: SchoolProps) {
  const { t, date } = useWording();
  const { leavesSchoolOn, studentIdFrom } = school ?? {};
  if (leavesSchoolOn) {
    return (
      <Notice
        tone="warning"
        icon="school"
        title={t(ofNext ? 'pass.school.nextRunsPast' : 'pass.school.runsPast')}
        text={t(
          studentIdFrom ? 'pass.school.endsThenAsks' : 'pass.school.ends',
          {
            date: date(leavesSchoolOn, 'full'),
            from: studentIdFrom && date(studentIdFrom, 'short'),
          },
        )}
      />
    );
  }
  return studentIdFrom ? (
    <Notice
      tone="warning"
      icon="school"
      title={t('pass.school.asksForId')}
      text={t('pass.school.unusual', { from: date(studentIdFrom, 'short') })}
    />
  ) : null;
}

export function OverlapNotice({
  overlappingPass: held,
  children,
}: Pick<PassFacts, 'overlappingPass'> & { children?: ReactNode }) {
  const { t, period } = useWording();
  return held ? (
    <Notice
      tone="warning"
      title={t('pass.overlap.title')}
      text={t('pass.overlap.text', {
        period: period(held.validFrom, held.validTo),
      })}
    >
      {children}
    </Notice>
  ) : null;
}

interface SumProps {
  replaces: ReplacedPass;
  /** Unknown until the new pass is chosen. */
  priceYen?: number;
  children?: ReactNode;
}

/** What the old pass returns, and what the new one costs. */
export function ChangeSum({ replaces, priceYen, children }: SumProps) {
  const { t } = useWording();
  const { used, feeYen, earlierYen, returnedYen, paidByOther } = replaces;
  const returned = formatYen(returnedYen);
  const refundNote = paidByOther ? 'returnsToPayer' : 'returnsToYou';
  return (
    <Card testID="change-sum">
      <Fact
        label={t('pass.change.oldPrice')}
        value={formatYen(replaces.priceYen)}
      />
      {used.count > 0 && (
        <Fact
          label={t(`pass.change.${used.unit}`, {
            count: used.count,
            price: formatYen(used.eachYen),
          })}
          value={formatYen(-used.count * used.eachYen)}
        />
      )}
      <Fact label={t('pass.change.fee')} value={formatYen(-feeYen)} />
      {earlierYen ? (
        <Fact label={t('pass.change.earlier')} value={formatYen(-earlierYen)} />
      ) : null}
      <Divider />
      <Fact strong label={t('pass.change.returns')} value={returned} />
      {priceYen !== undefined && (
        <Fact
          strong
          label={t('pass.change.costs')}
          value={formatYen(priceYen)}
        />
      )}
      <Text size="label" ink={returnedYen > 0 ? 'muted' : 'warning'}>
        {t(`pass.change.${returnedYen > 0 ? refundNote : 'returnsNothing'}`, {
          amount: returned,
        })}
      </Text>
      {children}
    </Card>
  );
}

/** What the buyer of a pass must know before paying. Draws nothing for a ticket. */
export function PassNotes({ quote }: { quote: Quote }) {
  return (
    <>
      <OverlapNotice overlappingPass={quote.overlappingPass} />
      <SchoolNotice school={quote.school} />
      {quote.replaces && (
        <ChangeSum replaces={quote.replaces} priceYen={quote.priceYen} />
      )}
    </>
  );
}
