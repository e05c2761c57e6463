import type { FeedTables } from './feed-table.util';
import { shortened } from './feed-value.util';
import type { FeedText } from './schedule.types';

/** A field's text with its English, if any. Equal texts share one object. */
export type Translate = (
  field: string,
  text: string,
  recordId: string,
  recordSubId?: string,
) => FeedText;

export const isEnglish = (language: string) => /^en(-|$)/i.test(language);

const key = (...parts: string[]) => parts.join('\n');

/**
 * Reads the English of translations.txt, in the standard form (by record or by
 * value) and in that of GTFS-JP's first editions (`trans_id`, `lang`).
 */
export async function readTranslations(tables: FeedTables): Promise<Translate> {
  const byRecord = new Map<string, string>();
  const byValue = new Map<string, string>();
  const texts = new Map<string, FeedText>();

  if (tables.has('translations.txt')) {
    await tables.read('translations.txt', cell => {
      const english = shortened(cell('translation'));
      if (!english || !isEnglish(cell('language') || cell('lang'))) {
        return;
      }
      if (cell('record_id')) {
        const field = cell('field_name');
        // Only a stop time has a second id. Some feeds fill the others with NONE.
        const subId = field === 'stop_headsign' ? cell('record_sub_id') : '';
        byRecord.set(key(field, cell('record_id'), subId), english);
      } else {
        byValue.set(cell('field_value') || cell('trans_id'), english);
      }
    });
  }

  return (field, name, recordId, recordSubId = '') => {
    const own =
      byRecord.size > 0 && byRecord.get(key(field, recordId, recordSubId));
    const textKey = own ? key(name, own) : name;
    let text = texts.get(textKey);
    if (!text) {
      text = { name: shortened(name), nameEn: own || byValue.get(name) };
      texts.set(textKey, text);
    }
    return text;
  };
}
