import type { disruption as english } from '../en/disruption.text';
import type { Translation } from '../translation.type';

export const disruption: Translation<typeof english> = {
  title: '運行情報：{{lines}}',
  titleWithMore: '運行情報：{{lines}}ほか{{more}}路線',
  refund:
    'このお知らせの前に購入した未使用のきっぷは、{{date}}まで手数料なしで払い戻せます。定期券はお問い合わせください。',
  buying: 'これから購入するきっぷの払い戻しには、通常の手数料がかかります。',
};
