import { bilingual } from '../view/wording.util';

export const searchText = bilingual(
  {
    title: 'Find a rider',
    label: 'Email, name, reading or ticket number',
    hint: 'Kanji, kana or romaji, whole or in part. Add a date of birth to narrow it down: 山田 1985/6/15',
    search: 'Search',
    found: (count: number) => (count === 1 ? '1 rider' : `${count} riders`),
    tooMany: (count: number) =>
      `These are the first ${count}. Add a given name or a date of birth.`,
    none: 'Nobody matches',
    noneHint:
      'Try the reading, a part of the email, or the 12-digit number on the ticket or receipt.',
    name: 'Name',
    reading: 'Reading',
    born: 'Date of birth',
    email: 'Email',
  },
  {
    title: 'お客さま検索',
    label: 'メールアドレス・氏名・フリガナ・きっぷ番号',
    hint: '漢字・かな・ローマ字で、一部だけでも検索できます。生年月日でも絞り込めます（例：山田 1985/6/15）',
    search: '検索',
    found: count => `${count}件`,
    tooMany: count =>
      `先頭の${count}件です。下の名前や生年月日を加えて絞り込んでください。`,
    none: '該当するお客さまはいません',
    noneHint:
      'フリガナ、メールアドレスの一部、きっぷや領収書にある12桁の番号でもお試しください。',
    name: '氏名',
    reading: 'フリガナ',
    born: '生年月日',
    email: 'メールアドレス',
  },
);
