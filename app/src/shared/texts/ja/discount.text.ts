import type { discount as english } from '../en/discount.text';
import type { Translation } from '../translation.type';

export const discount: Translation<typeof english> = {
  title: 'おトクなきっぷ',
  tripTitle: '日付と人数',
  step: 'ステップ {{number}}/{{of}}',
  steps: {
    area: 'エリア',
    days: '期間',
    express: '特急の利用',
    traveller: '対象',
  },
  withExpress: '特急あり',
  withoutExpress: '特急なし',
  travellers: {
    general: 'どなたでも',
    youth: '若者',
    student: '学生',
    senior: 'シニア',
  },
  found_other: '該当するきっぷ {{count}}件',
  change: '{{step}}を選び直す：{{answer}}',
  none: '発売中のおトクなきっぷはありません',
  noneHint: '条件を変えるか、ホームから通常のきっぷをお求めください。',
  bundle: '{{section}} どちらの向きでも片道1回',
  unlimited: '{{areas}}が乗り放題（連絡線を除く）',
  childPrice: '小児 {{price}}',
};
