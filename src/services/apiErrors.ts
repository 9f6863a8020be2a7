import { isAxiosError } from 'axios';

import { i18n } from '../locales/i18n';
import type { ErrorResponse } from './generated';

/** Returns the body of a refusal by the API, or undefined for any other failure. */
export function getApiError(error: unknown): ErrorResponse | undefined {
  const body = isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

export function hasErrorCode(error: unknown, ...codes: ErrorResponse['code'][]): boolean {
  return codes.some(code => code === getApiError(error)?.code);
}

/** Whether the API certainly stored nothing. After a timeout or a 5xx it may have. */
export function isRefusal(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status !== undefined && status < 500 && getApiError(error) !== undefined;
}

/** Whether a write failed in a way that leaves open if the API stored it. */
export function isOutcomeUnknown(error: unknown): boolean {
  return Boolean(error) && !isRefusal(error);
}

/** Returns `error` in the user's words. */
export function describeError(error: unknown): string {
  const apiError = getApiError(error);
  if (apiError) return describeApiError(apiError);
  return i18n.t(isAxiosError(error) && !error.response ? 'errors.network' : 'errors.unexpected');
}

export function describeApiError(error: ErrorResponse): string {
  const defaultValue = i18n.t('errors.unexpected');
  return i18n.t(`errors.${error.code}`, { replace: error, defaultValue });
}
