import type { Language, Named, SoldItem } from '@railticket/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { i18n } from '../texts/i18n';

type DateStyle = 'full' | 'day' | 'short' | 'month' | 'weekday';

/** Words for the railway's things in one language, which need not be the rider's. */
export function wordingIn(language: Language) {
  const t = i18n.getFixedT(language);
  const name = (named: Named) =>
    language === 'ja' ? named.name : named.nameEn;
  const names = (all: Named[]) => all.map(name).join(t('common.nameSeparator'));
  const list = (parts: (string | false | undefined)[]) =>
    parts.filter(Boolean).join(' · ');

  const date = (day: string, style: DateStyle = 'day') =>
    format(parseISO(day), t(`common.dateFormat.${style}`), {
      locale: language === 'ja' ? ja : enUS,
    });

  const section = (origin: Named, dest: Named, bothWays = false) =>
    `${name(origin)} ${bothWays ? '⇄' : '→'} ${name(dest)}`;

  return {
    language,
    t,
    name,
    list,
    date,
    section,
    period: (from: string, to: string) =>
      from === to
        ? date(from)
        : t('common.period', { from: date(from), to: date(to) }),
    via: (stations: Named[]) =>
      stations.length > 0 ? t('common.via', { stations: names(stations) }) : '',
    /** The section, or the areas of unlimited rides. */
    scope: (item: SoldItem) =>
      item.section
        ? section(item.section.origin, item.section.dest, item.section.bothWays)
        : names(item.areas),
    party: ({
      travellers,
      childCount,
    }: {
      travellers: number;
      childCount: number;
    }) =>
      list([
        travellers > childCount &&
          t('common.adults', { count: travellers - childCount }),
        childCount > 0 && t('common.children', { count: childCount }),
      ]),
  };
}

export type Wording = ReturnType<typeof wordingIn>;
