import type { FeedTables } from './feed-table.util';
import type { FeedText } from './schedule.types';

/** A field's text with its English, if any. Equal texts share one object. */
export type Translate = (
  field: string,
  text: string,
  recordId: string,
  recordSubId?: string,
) => FeedText;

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
      const english = cell('translation');
      if (!english || !/^en(-|$)/i.test(cell('language') || cell('lang'))) {
        return;
      }
      if (cell('record_id')) {
        byRecord.set(
          key(cell('field_name'), cell('record_id'), cell('record_sub_id')),
          english,
        );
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
      text = { name, nameEn: own || byValue.get(name) };
      texts.set(textKey, text);
    }
    return text;
  };
}
