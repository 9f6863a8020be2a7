import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '../../../components/ActivityRow';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ExceptionRow } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { EXCEPTION_ICONS, getDetailLabel, openExceptionRecord } from '../exceptions';

interface ExceptionListRowProps {
  row: ExceptionRow;
  showsBranch: boolean;
}

export function ExceptionListRow({ row, showsBranch }: ExceptionListRowProps): ReactNode {
  const { kind, branchId, slipNumber, approverName, newAmount } = row;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const { formatDateTime, formatShortMoney } = useFormatters();
  const correctionResult = newAmount
    ? t('reports.correctedTo', { amount: formatShortMoney(newAmount) })
    : t('reports.reversed');
  return (
    <ActivityRow
      {...EXCEPTION_ICONS[kind]}
      title={t(`reports.exceptionKinds.${kind}`)}
      value={formatShortMoney(row.amount)}
      lines={[
        joinParts(
          slipNumber !== null && t('sales.slipNumber', { number: slipNumber }),
          row.subject,
          getDetailLabel(row, t),
          kind === 'correction' && correctionResult,
        ),
        row.note ?? undefined,
        joinParts(
          t('common.byName', { name: row.memberName }),
          approverName && t('reports.approvedBy', { name: approverName }),
        ),
      ]}
      caption={joinParts(
        formatDateTime(row.at),
        showsBranch && branchId && getBranch(branchId).name,
      )}
      onPress={() => openExceptionRecord(navigation, row)}
    />
  );
}
