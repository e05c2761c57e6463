import type { Named, PassSelection } from '@railticket/contract';

export const TICKET_NAMES = {
  oneway: { name: '片道乗車券', nameEn: 'One-way ticket' },
  express: { name: '自由席特急券', nameEn: 'Unreserved express ticket' },
} satisfies Record<string, Named>;

const PASS_NAMES = {
  commuter: { name: '', nameEn: 'Commuter pass' },
  commuterPlus: { name: '割引', nameEn: 'Discounted pass' },
} satisfies Record<string, Named>;

const PURPOSE_NAMES = {
  work: { name: '通勤定期', nameEn: 'Work' },
  university: { name: '通学定期（大学）', nameEn: 'University' },
  high: { name: '通学定期（高校）', nameEn: 'High school' },
  junior: { name: '通学定期（中学）', nameEn: 'Junior high school' },
  childAtWork: { name: '通勤定期（小児）', nameEn: 'Work (child)' },
  childAtSchool: { name: '通学定期（小学生）', nameEn: 'Elementary school' },
} satisfies Record<string, Named>;

export function passName(selection: PassSelection): Named {
  const { kind, purpose, termMonths, childCount } = selection;
  const asChild = purpose === 'work' ? 'childAtWork' : 'childAtSchool';
  const product = PASS_NAMES[kind];
  const use = PURPOSE_NAMES[childCount > 0 ? asChild : purpose];
  const months = termMonths === 1 ? '1 month' : `${termMonths} months`;
  return {
    name: `${product.name}${use.name} ${termMonths}か月`,
    nameEn: `${product.nameEn} · ${use.nameEn} · ${months}`,
  };
}
