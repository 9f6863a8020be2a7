import { hasRightToLeftText, isIsolated, isolateText } from '../locales/bidi';
import type { BusinessRead, Language } from '../services/generated';
import { createDateFormatters, type DateFormatters } from './dateFormat';
import { createNumberFormatters, type NumberFormatters } from './numberFormat';

export type Formatters = NumberFormatters & DateFormatters;

export function createFormatters(
  business: Pick<BusinessRead, 'currency' | 'timeZone'>,
  language: Language,
): Formatters {
  return {
    ...createNumberFormatters(business.currency, language),
    ...createDateFormatters(business.timeZone, language),
  };
}

/** Joins the parts of a caption with middle dots, leaving out the empty ones. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  const texts = parts.flatMap(part => part || []);
  // Without isolation, digits and Latin words move across the dots into an Urdu part.
  const needsIsolation = texts.length > 1 && texts.some(hasRightToLeftText);
  // An isolate that holds only isolates has no first letter, and so would run left to right.
  return texts
    .map(text => (needsIsolation && !isIsolated(text) ? isolateText(text) : text))
    .join(' · ');
}
