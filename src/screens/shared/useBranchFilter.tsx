import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenHeaderProps } from '../../components/ScreenHeader';
import { SelectSheet } from '../../components/SelectField';
import { useMember } from '../../context/MemberContext';
import { listBranchOptions } from '../../domain/branches';

interface BranchFilter {
  /** Undefined for all of the member's branches. */
  branchId: string | undefined;
  headerProps: Pick<ScreenHeaderProps, 'subtitle' | 'onSubtitlePress'>;
  /** The sheet of branches, while it is open. Render it. */
  picker: ReactNode;
}

/** Turns a screen's subtitle into a choice of one branch or all, for a member with several. */
export function useBranchFilter(initialBranchId: string | undefined): BranchFilter {
  const { t } = useTranslation();
  const { branch, ownBranches, getBranch } = useMember();
  const [branchId, setBranchId] = useState(initialBranchId);
  const [isOpen, setIsOpen] = useState(false);
  if (ownBranches.length === 1) {
    const subtitle = getBranch(branchId ?? branch.id).name;
    return { branchId, headerProps: { subtitle }, picker: null };
  }
  return {
    branchId,
    headerProps: {
      subtitle: branchId ? getBranch(branchId).name : t('common.allBranches'),
      onSubtitlePress: () => setIsOpen(true),
    },
    picker: isOpen && (
      <SelectSheet
        title={t('common.branch')}
        options={[
          { value: undefined, label: t('common.allBranches') },
          ...listBranchOptions(ownBranches),
        ]}
        value={branchId}
        onChange={setBranchId}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
