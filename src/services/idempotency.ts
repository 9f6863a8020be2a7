import type { AxiosInstance, InternalAxiosRequestConfig } from 'axios';
import { v4 as generateUuid, v5 as hashToUuid } from 'uuid';

import { type KeyValueStorage, listStorageKeys } from './devices/storage';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    idempotencyStorageKey?: string;
  }
}

interface StoredKey {
  key: string;
  sentAt: number;
}

const HEADER = 'Idempotency-Key';
const STORAGE_PREFIX = 'idempotency:';
const SECRET_FIELD = /^(approval|pin)$|password/i;
/** An identical request that comes later than this is a new one, and not a retry. */
const RETRY_WINDOW_MS = 60 * 60 * 1000;

/**
 * Gives every write an Idempotency-Key, and stores the key until the write has succeeded.
 * Sending the same request after a timeout thus reuses its key, also after a restart.
 */
export function attachIdempotencyKeys(
  http: AxiosInstance,
  storage: KeyValueStorage,
  getMemberId: () => string | null,
): void {
  const cleanup = removeExpiredKeys(storage);

  http.interceptors.request.use(async request => {
    if (request.method === 'get' || !request.security || request.headers.has(HEADER)) {
      return request;
    }
    await cleanup;
    const storageKey = `${STORAGE_PREFIX}${getMemberId()}:${hashRequest(request)}`;
    const key = parseUnexpiredKey(await storage.getItem(storageKey)) ?? generateUuid();
    await storage.setItem(storageKey, JSON.stringify({ key, sentAt: Date.now() }));
    request.headers.set(HEADER, key);
    request.idempotencyStorageKey = storageKey;
    return request;
  });

  // A refused request keeps its key: the API stored nothing under it, unless an earlier attempt
  // went through unanswered, and then the next attempt must find that result.
  http.interceptors.response.use(async response => {
    const { idempotencyStorageKey } = response.config;
    if (idempotencyStorageKey) await storage.removeItem(idempotencyStorageKey);
    return response;
  });
}

function hashRequest({ method, url, data }: InternalAxiosRequestConfig<unknown>): string {
  const identity = JSON.stringify([method, url, data], (field, value: unknown) =>
    SECRET_FIELD.test(field) ? undefined : value,
  );
  return hashToUuid(identity, hashToUuid.URL);
}

function parseUnexpiredKey(text: string | null | undefined): string | null {
  if (!text) return null;
  const { key, sentAt } = JSON.parse(text) as StoredKey;
  return Date.now() - sentAt < RETRY_WINDOW_MS ? key : null;
}

async function removeExpiredKeys(storage: KeyValueStorage): Promise<void> {
  const storageKeys = await listStorageKeys(storage, STORAGE_PREFIX);
  const texts = await storage.getMany(storageKeys);
  await storage.removeMany(storageKeys.filter(storageKey => !parseUnexpiredKey(texts[storageKey])));
}
