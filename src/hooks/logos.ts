import { useQueries } from '@tanstack/react-query';

import type { LogoImage } from '../domain/receipt';
import type { PickedFile } from '../services/devices/files';
import { type BranchRead, removeLogo, uploadLogo } from '../services/generated';
import { getLogoQueryOptions } from '../services/printing/logos';
import { buildUploadOptions } from '../services/uploads';
import { type ApiMutation, useApiMutation } from './useApiMutation';

/** Returns the logo at `url` once it is on the phone. */
export function useLogo(url: string | null | undefined): LogoImage | undefined {
  const urls = url ? [url] : [];
  return useQueries({ queries: urls.map(getLogoQueryOptions) })[0]?.data;
}

export function useUploadLogo(branchId: string): ApiMutation<PickedFile, BranchRead> {
  return useApiMutation(file =>
    uploadLogo({ path: { id: branchId }, ...buildUploadOptions(file) }),
  );
}

export function useRemoveLogo(branchId: string): ApiMutation<void, BranchRead> {
  return useApiMutation(() => removeLogo({ path: { id: branchId } }));
}
