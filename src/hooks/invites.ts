import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createInvite,
  type InviteCreate,
  type InviteRead,
  type IssuedInviteRead,
  revokeInvite,
} from '../services/generated';
import { listInvitesOptions } from '../services/queries';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useInvites(): UseQueryResult<InviteRead[]> {
  return useQuery({ ...listInvitesOptions(), select: page => page.items });
}

export function useCreateInvite(): ApiMutation<InviteCreate, IssuedInviteRead> {
  return useApiMutation(body => createInvite({ body }));
}

export function useRevokeInvite(id: string): ApiMutation<void, void> {
  return useApiMutation(() => revokeInvite({ path: { id } }));
}
