import type { BranchRead } from '../services/generated';

export function listBranchOptions(branches: BranchRead[]): { value: string; label: string }[] {
  return branches.map(({ id, name }) => ({ value: id, label: name }));
}
