import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ShiftRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { describeTimeSpan, getCountOutcome, OUTCOME_TONES } from '../statement';

const STATUS_TONES = { open: 'success', closed: 'warning' } as const;

interface ShiftRowProps {
  shift: ShiftRead;
  showsBranch?: boolean;
}

export function ShiftRow({ shift, showsBranch = false }: ShiftRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const format = useFormatters();
  const { status } = shift;
  const difference = new Big(shift.cashDifference ?? 0);
  const outcome = getCountOutcome(difference);
  const amount = format.formatShortAmount(difference.abs());
  const slipCountText = t('shifts.slipCount', { count: shift.slipCount });
  const timeSpan = describeTimeSpan(shift, t, format);
  return (
    <ListRow
      leading={<Avatar name={shift.cashierName} />}
      title={shift.cashierName}
      subtitle={joinParts(timeSpan, showsBranch && getBranch(shift.branchId).name)}
      value={status === 'open' ? slipCountText : t(`shifts.differences.${outcome}`, { amount })}
      valueColor={status === 'open' ? 'textPrimary' : OUTCOME_TONES[outcome]}
      valueCaption={status === 'approved' ? slipCountText : undefined}
      badge={
        status !== 'approved' && {
          tone: STATUS_TONES[status],
          label: t(`shifts.statuses.${status}`),
        }
      }
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
