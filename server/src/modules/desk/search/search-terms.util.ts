import { WORD_BREAK, keysOf } from './name-key.service';

const MAX_WORDS = 8;

const DASHES = /[\s\p{Pd}ー−.]/gu;
const TICKET_NUMBER = /^(?:no|#|№|(?:きっぷ)?番号)?:?(\d{12})$/;
const BIRTH_DATE =
  /\b(\d{4})(?:[-/.年](\d{1,2})[-/.月](\d{1,2})日?|(\d{2})(\d{2}))(?!\d)/;
const TITLE =
  /^(mr|mrs|ms|miss|dr)\.?$|^(さん|さま|様|殿)$|(?<=..)(さん|さま|-san)$|[様殿]$/;
/** 山田はなこ is a name and a reading. */
const SCRIPT_RUNS = /\p{Script=Han}+|\P{Script=Han}+/gu;

export type SearchTerms =
  | { ticketNumber: string }
  | { email: string }
  /** A rider must match every word, by one of its `keys` or by their email. */
  | { words: { typed: string; keys: string[] }[]; birthDate?: string };

/** Reads what a clerk typed or pasted. */
export function searchTermsOf(query: string): SearchTerms {
  const text = query
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cc}/gu, ' ');
  const [, ticketNumber] = TICKET_NUMBER.exec(text.replace(DASHES, '')) ?? [];
  if (ticketNumber) {
    return { ticketNumber };
  }
  const [email] =
    /[\w.+'%-]*@[\w.-]*/.exec(text.replace(/\s*([@.])\s*/g, '$1')) ?? [];
  if (email) {
    return { email };
  }
  const [born = '', ...dateParts] = BIRTH_DATE.exec(text) ?? [];
  const birthDate = dateParts
    .filter(Boolean)
    .map(part => part.padStart(2, '0'))
    .join('-');
  const words = text
    .replace(born, ' ')
    .split(WORD_BREAK)
    .flatMap(word => word.replace(TITLE, '').match(SCRIPT_RUNS) ?? [])
    .map(typed => ({ typed, keys: keysOf(typed) }))
    .filter(({ keys }) => keys.length > 0)
    .slice(0, MAX_WORDS);
  return { words, birthDate: birthDate || undefined };
}
