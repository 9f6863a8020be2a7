import { type ReactNode, useMemo } from 'react';

import type {
  BranchRead,
  BusinessRead,
  CurrentMemberRead,
  Permission,
} from '../services/generated';
import type { Formatters } from '../utils/formatters';
import { createRequiredContext } from './createRequiredContext';
import { useDailyFormatters } from './useDailyFormatters';

export interface MemberScope {
  member: CurrentMemberRead;
  business: BusinessRead;
  /** The branch that the member is working in. */
  branch: BranchRead;
  activeBranches: BranchRead[];
  /** The active branches that the member may work in. */
  ownBranches: BranchRead[];
  /** Whether the business has several active branches. If not, screens hide branch controls. */
  hasSeveralBranches: boolean;
  hasPermission: (permission: Permission) => boolean;
  /** Returns any branch of the business. Until a newly added one has synced, it has no name. */
  getBranch: (branchId: string) => BranchRead;
}

export const [MemberContext, useMember] = createRequiredContext<MemberScope>('MemberContext');
export const [FormattersContext, useFormatters] =
  createRequiredContext<Formatters>('FormattersContext');

export function listOwnBranches(member: CurrentMemberRead): BranchRead[] {
  return member.branches.filter(branch => branch.active && member.branchIds.includes(branch.id));
}

interface MemberProviderProps {
  member: CurrentMemberRead;
  branch: BranchRead;
  children: ReactNode;
}

export function MemberProvider({ member, branch, children }: MemberProviderProps): ReactNode {
  const formatters = useDailyFormatters(member.business);
  const scope = useMemo((): MemberScope => {
    const activeBranches = member.branches.filter(({ active }) => active);
    return {
      member,
      branch,
      activeBranches,
      business: member.business,
      ownBranches: listOwnBranches(member),
      hasSeveralBranches: activeBranches.length > 1,
      hasPermission: permission => member.permissions.includes(permission),
      getBranch: id =>
        member.branches.find(other => other.id === id) ?? { ...branch, id, name: '' },
    };
  }, [member, branch]);
  return (
    <MemberContext value={scope}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </MemberContext>
  );
}
