import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { CorrectionKind, CorrectionRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';

export function CorrectionRow({ correction }: { correction: CorrectionRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatShortAmount } = useFormatters();
  const { hasPermission } = useMember();
  const { newAmount, originalId } = correction;
  const openersByKind: Partial<Record<CorrectionKind, () => void>> = {
    cash_movement: () => navigation.navigate('CashMovement', { movementId: originalId }),
    repayment: () => navigation.navigate('LedgerEntry', { entryId: originalId }),
    supplier_payment: hasPermission('manage_purchasing')
      ? () => navigation.navigate('SupplierEntry', { entryId: originalId })
      : undefined,
  };
  return (
    <ListRow
      icon="create-outline"
      tone="warning"
      title={correction.subject}
      subtitle={joinParts(
        correction.reason,
        formatDateTime(correction.at),
        t('common.byName', { name: correction.createdByName }),
      )}
      value={newAmount === null ? t('shifts.reversed') : formatShortAmount(newAmount)}
      valueCaption={t('corrections.was', { value: formatShortAmount(correction.oldAmount) })}
      onPress={openersByKind[correction.kind]}
    />
  );
}
