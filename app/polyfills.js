// What Hermes lacks: i18next needs plural rules, and the PDF library the other two.
import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';

globalThis.TextDecoder ??= TextDecoder;
globalThis.structuredClone ??= structuredClone;
