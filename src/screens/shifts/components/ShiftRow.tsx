import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ShiftRead, ShiftStatus } from '../../../services/generated';
import type { Tone } from '../../../theme';
import { joinParts } from '../../../utils/formatters';
import { describeTimeSpan, getCountOutcome, OUTCOME_TONES } from '../statement';

const STATUS_TONES: Record<ShiftStatus, Tone> = {
  open: 'success',
  closed: 'warning',
  approved: 'neutral',
};

interface ShiftRowProps {
  shift: ShiftRead;
  showsBranch?: boolean;
}

export function ShiftRow({ shift, showsBranch = false }: ShiftRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const format = useFormatters();
  const { cashDifference, status } = shift;
  const outcome = getCountOutcome(cashDifference ?? 0);
  const differenceText =
    outcome === 'balanced' ? t('shifts.matches') : format.formatAmountChange(cashDifference ?? 0);
  return (
    <ListRow
      leading={<Avatar name={shift.cashierName} />}
      title={joinParts(shift.cashierName, showsBranch && getBranch(shift.branchId).name)}
      subtitle={describeTimeSpan(shift, t, format)}
      value={status === 'open' ? t('shifts.slipCount', { count: shift.slipCount }) : differenceText}
      valueColor={status === 'open' ? 'textPrimary' : OUTCOME_TONES[outcome]}
      badge={{ tone: STATUS_TONES[status], label: t(`shifts.statuses.${status}`) }}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
