import type { Language } from '../services/generated';

/** Each language is named in its own script, whichever language the app is in. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ur: 'اردو', hi: 'हिन्दी' };

export const LANGUAGE_OPTIONS = (Object.keys(LANGUAGE_NAMES) as Language[]).map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));
