/** A role and the branches in which it applies, for an invite or a member. */
import { useTranslation } from 'react-i18next';
import { mixed } from 'yup';

import { useMember } from '../../context/MemberContext';
import { i18n } from '../../locales/i18n';
import type { MemberRead } from '../../services/generated';
import { joinParts } from '../../utils/formatters';

export type Assignment = Pick<MemberRead, 'role' | 'branchIds'>;

export const assignmentSchema = mixed<Assignment>()
  .defined()
  .test(
    'hasBranch',
    () => i18n.t('staff.branchRequired'),
    ({ role, branchIds }) => role === 'owner' || branchIds.length > 0,
  );

/** Returns a caption such as "Cashier · Anarkali". A one-branch shop names no branch. */
export function useAssignmentCaption({ role, branchIds }: Assignment): string {
  const { t } = useTranslation();
  const { getBranch, hasSeveralBranches } = useMember();
  const roleName = t(`common.roles.${role}`);
  const activeBranches = branchIds.map(getBranch).filter(branch => branch.active);
  const branchNames =
    role === 'owner' ? [t('common.allBranches')] : activeBranches.map(branch => branch.name);
  if (branchNames.length === 0) return joinParts(roleName, t('staff.noActiveBranch'));
  return hasSeveralBranches ? joinParts(roleName, ...branchNames) : roleName;
}
