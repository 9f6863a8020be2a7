import {
  type BranchCreate,
  type BranchRead,
  type BranchUpdate,
  createBranch,
  updateBranch,
} from '../services/generated';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useCreateBranch(): ApiMutation<BranchCreate, BranchRead> {
  return useApiMutation(body => createBranch({ body }));
}

export function useUpdateBranch(id: string): ApiMutation<BranchUpdate, BranchRead> {
  return useApiMutation(body => updateBranch({ path: { id }, body }));
}
