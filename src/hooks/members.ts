import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  changePassword,
  type ChangePasswordRequest,
  type MemberRead,
  type MemberUpdate,
  type PinUpdate,
  setPin,
  updateMember,
} from '../services/generated';
import { listMembersOptions } from '../services/queries';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useMembers(): UseQueryResult<MemberRead[]> {
  return useQuery({ ...listMembersOptions(), select: page => page.items });
}

export function useUpdateMember(id: string): ApiMutation<MemberUpdate, MemberRead> {
  return useApiMutation(body => updateMember({ path: { id }, body }));
}

export function useSetPin(): ApiMutation<PinUpdate, MemberRead> {
  return useApiMutation(body => setPin({ body }));
}

export function useChangePassword(): ApiMutation<ChangePasswordRequest, void> {
  return useApiMutation(body => changePassword({ body }));
}
