import type { Disruption } from '@railticket/contract';
import { Notice } from '../../../shared/components/notice.component';
import { useWording } from '../../../shared/hooks/wording.hook';

/** A typhoon stops every line, and their names would fill the screen. */
const MOST_NAMED = 2;

interface Props {
  disruptions: Disruption[];
  /** Shown before a purchase, which the free refund will not cover. */
  buying?: boolean;
}

export function DisruptionNotices({ disruptions, buying }: Props) {
  const { t, language, name, period, date } = useWording();
  return disruptions.map(disruption => {
    const { id, lines, firstDate, lastDate, refundUntil } = disruption;
    const names = [...new Set(lines.map(name))];
    const more = names.length - MOST_NAMED;
    const title = t(
      more > 0 ? 'disruption.titleWithMore' : 'disruption.title',
      {
        lines: names.slice(0, MOST_NAMED).join(t('common.nameSeparator')),
        more,
      },
    );
    const text = [
      period(firstDate, lastDate),
      language === 'ja' ? disruption.notice : disruption.noticeEn,
      buying
        ? t('disruption.buying')
        : t('disruption.refund', { date: date(refundUntil) }),
    ].join('\n');
    return <Notice key={id} tone="warning" title={title} text={text} />;
  });
}
