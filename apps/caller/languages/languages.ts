/**
 * The page's languages by BCP 47 primary subtag, in the picker's order. Only the build imports this
 * module. The translations are model-written.
 */
import { ar } from './phrases/ar.ts';
import { de } from './phrases/de.ts';
import { en } from './phrases/en.ts';
import { es } from './phrases/es.ts';
import { fr } from './phrases/fr.ts';
import { hi } from './phrases/hi.ts';
import { id } from './phrases/id.ts';
import { it } from './phrases/it.ts';
import { ja } from './phrases/ja.ts';
import { ko } from './phrases/ko.ts';
import { pl } from './phrases/pl.ts';
import { pt } from './phrases/pt.ts';
import { ru } from './phrases/ru.ts';
import { tr } from './phrases/tr.ts';
import { uk } from './phrases/uk.ts';
import { zh } from './phrases/zh.ts';

export const PHRASES_BY_LANGUAGE = {
  en,
  es,
  pt,
  fr,
  de,
  it,
  pl,
  tr,
  ru,
  uk,
  ar,
  hi,
  id,
  zh,
  ja,
  ko,
};

export type Language = keyof typeof PHRASES_BY_LANGUAGE;
export const LANGUAGES = Object.keys(PHRASES_BY_LANGUAGE) as Language[];
