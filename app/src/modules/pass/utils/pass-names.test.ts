import { PASS_KINDS, SCHOOL_LEVELS } from '@railticket/contract';
import { purposeOfLevel } from '@railticket/rules';
import { passName } from '../../../../../packages/rules/src/network/pricing/product-name.util';
import { wordingIn } from '../../../shared/utils/wording.util';

describe.each(PASS_KINDS)('%s', kind => {
  it.each(SCHOOL_LEVELS)(
    'at %s level is chosen by the name that it is sold under',
    level => {
      const sold = passName({
        kind,
        routeId: '',
        validFrom: '2030-04-01',
        travellers: 1,
        childCount: Number(level === 'elementary'),
        termMonths: 1,
        purpose: purposeOfLevel(level),
      });
      const { t: en } = wordingIn('en');
      const { t: ja } = wordingIn('ja');
      expect(sold.nameEn).toBe(
        `${en(`pass.kinds.${kind}`)} · ${en(`pass.levels.${level}`)} · 1 month`,
      );
      expect(sold.name).toContain(`（${ja(`pass.levels.${level}`)}）`);
    },
  );
});
