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
  return parts.filter(Boolean).join(' · ');
}
