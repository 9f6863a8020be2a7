import type { FetchQueryOptions, QueryClient } from '@tanstack/react-query';
import { Buffer } from 'buffer';
import UPNG from 'upng-js';

import { findLogoUrl, type LogoImage, type Receipt } from '../../domain/receipt';
import { client } from '../generated/client.gen';

/** A receipt waits this long for its logo, and then goes without. The download goes on. */
const LOGO_TIMEOUT_MS = 700;

/** Each upload gets a new `url`, so the stored copy never goes stale. */
export function getLogoQueryOptions(url: string): FetchQueryOptions<LogoImage> {
  return {
    queryKey: [{ _id: 'logo', url }],
    queryFn: () => downloadLogo(url),
    staleTime: 'static',
  };
}

/** Resolves to undefined if `receipt` has no logo or it cannot be had in time. */
export async function loadReceiptLogo(
  queryClient: QueryClient,
  receipt: Receipt,
): Promise<LogoImage | undefined> {
  const url = findLogoUrl(receipt);
  if (url === undefined) return undefined;
  return Promise.race([
    queryClient.fetchQuery(getLogoQueryOptions(url)).catch(() => undefined),
    new Promise<undefined>(resolve => setTimeout(() => resolve(undefined), LOGO_TIMEOUT_MS)),
  ]);
}

async function downloadLogo(url: string): Promise<LogoImage> {
  const { data } = await client.get<{ 200: ArrayBuffer }, unknown, true>({
    url,
    security: [{ scheme: 'bearer', type: 'http' }],
    responseType: 'arraybuffer',
    throwOnError: true,
  });
  const { width, height } = UPNG.decode(data);
  return { base64Png: Buffer.from(data).toString('base64'), width, height };
}
