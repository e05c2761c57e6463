import type { Disruption } from '@railticket/contract';
import { Notice } from '../../../shared/components/notice.component';
import { useWording } from '../../../shared/hooks/wording.hook';

interface Props {
  disruptions: Disruption[];
  /** Shown before a purchase, which the free refund will not cover. */
  buying?: boolean;
}

export function DisruptionNotices({ disruptions, buying }: Props) {
  const { t, language, name, period, date } = useWording();
  return disruptions.map(disruption => {
    const { id, lines, firstDate, lastDate, refundUntil } = disruption;
    const title = t('disruption.title', {
      lines: [...new Set(lines.map(name))].join(t('common.nameSeparator')),
    });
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
