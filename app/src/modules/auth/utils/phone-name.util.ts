import { UNNAMED_PHONE } from '@railticket/contract';
import type { Wording } from '../../../shared/utils/wording.util';

export const phoneName = (name: string, t: Wording['t']) =>
  name === UNNAMED_PHONE ? t('auth.unnamedPhone') : name;
