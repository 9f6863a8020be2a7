import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { RadioList } from '../../../components/RadioList';
import { SectionTitle } from '../../../components/SectionTitle';
import { SwitchRow } from '../../../components/SwitchRow';
import { useMember } from '../../../context/MemberContext';
import type { Assignment } from '../assignment';

const ROLES = [
  { value: 'salesperson', icon: 'cut-outline' },
  { value: 'cashier', icon: 'cash-outline' },
  { value: 'manager', icon: 'shield-checkmark-outline' },
  { value: 'owner', icon: 'key-outline' },
] as const;

interface AssignmentFieldsProps {
  value: Assignment;
  onChange: (value: Assignment) => void;
}

export function AssignmentFields({ value, onChange }: AssignmentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { branch, ownBranches, hasSeveralBranches } = useMember();
  // Even in a one-branch shop, a member of a deactivated branch must be moved to the active one.
  const [isInitiallyUnassigned] = useState(!value.branchIds.includes(branch.id));
  const showsBranches = value.role !== 'owner' && (hasSeveralBranches || isInitiallyUnassigned);

  function toggleBranch(branchId: string, isAssigned: boolean): void {
    const otherIds = value.branchIds.filter(id => id !== branchId);
    onChange({ ...value, branchIds: isAssigned ? [...otherIds, branchId] : otherIds });
  }

  return (
    <>
      <SectionTitle title={t('staff.role')} />
      <RadioList
        options={ROLES.map(role => ({
          ...role,
          label: t(`common.roles.${role.value}`),
          subtitle: t(`staff.roleHints.${role.value}`),
        }))}
        value={value.role}
        onChange={role => onChange({ ...value, role })}
      />
      {showsBranches && (
        <>
          <SectionTitle title={t('staff.worksIn')} />
          <RowGroup>
            {ownBranches.map(({ id, name }) => (
              <SwitchRow
                key={id}
                title={name}
                value={value.branchIds.includes(id)}
                onChange={isAssigned => toggleBranch(id, isAssigned)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
