import { useQueries } from '@tanstack/react-query';

import type { LogoImage } from '../domain/receipt';
import { getLogoQueryOptions } from '../services/printing/logos';

/** Returns the logo at `url` once it is on the phone. */
export function useLogo(url: string | null | undefined): LogoImage | undefined {
  const urls = url ? [url] : [];
  return useQueries({ queries: urls.map(getLogoQueryOptions) })[0]?.data;
}
