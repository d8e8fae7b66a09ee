/** The page's languages by BCP 47 primary subtag, in the picker's order. Only the build imports it. */
import { en } from './phrases/en.ts';

export const PHRASES_BY_LANGUAGE = { en };

export type Language = keyof typeof PHRASES_BY_LANGUAGE;
export const LANGUAGES = Object.keys(PHRASES_BY_LANGUAGE) as Language[];
