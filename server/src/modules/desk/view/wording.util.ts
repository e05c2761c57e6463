import type { Language, Named, ZoneOffsets } from '@railticket/contract';
import { localDate, localTime } from '@railticket/rules';
import { yenText } from '../../../core/yen.util';

/** The Japanese must have all that the English has. */
export const bilingual = <Text>(en: Text, ja: NoInfer<Text>) => ({ en, ja });

export function wordingIn(language: Language, zone: ZoneOffsets) {
  const dateFormat = (options: Intl.DateTimeFormatOptions) => {
    const { format } = new Intl.DateTimeFormat(
      language === 'ja' ? 'ja' : 'en-GB',
      { year: 'numeric', timeZone: 'UTC', ...options },
    );
    return (day: string) => format(Date.parse(day));
  };
  const date = dateFormat({ month: 'short', day: 'numeric' });
  const name = (named: Named) =>
    language === 'ja' ? named.name : named.nameEn;

  return {
    name,
    names: (all: Named[]) =>
      [...new Set(all.map(name))].join(language === 'ja' ? '、' : ', '),
    date,
    month: dateFormat({ month: 'long' }),
    period: (from: string, to: string) =>
      from === to
        ? date(from)
        : `${date(from)} ${language === 'ja' ? '〜' : '–'} ${date(to)}`,
    /** On the railway's clock. */
    time: (at: number) =>
      `${date(localDate(at, zone))} ${localTime(at, zone).slice(0, 5)}`,
    yen: (yen: number) => `${yen < 0 ? '−' : ''}${yenText(Math.abs(yen))}`,
  };
}
export type Wording = ReturnType<typeof wordingIn>;
