import type { StaticScreenProps } from '@react-navigation/native';
import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { CorrectionBanner } from '../../components/Corrections';
import { ValueRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { useSupplier, useSupplierEntry } from '../../hooks/suppliers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SupplierEntryRead } from '../../services/generated';
import { AmountCard } from '../shared/AmountCard';
import { CorrectPaymentSheet } from './components/CorrectPaymentSheet';
import { SupplierLinkRow } from './components/DocumentRows';
import { useEntryTitle, useIsOwnEntry } from './components/EntryRow';
import { CorrectOpeningPayableSheet } from './components/OpeningPayableSheets';
import { useFormatPayable } from './useFormatPayable';

export function SupplierEntryScreen({ route }: StaticScreenProps<{ entryId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('common.details')} query={useSupplierEntry(route.params.entryId)}>
      {entry => <EntryView entry={entry} />}
    </QueryScreen>
  );
}

function useCanCorrect(entry: SupplierEntryRead): boolean {
  const { hasPermission } = useMember();
  const isOwnEntry = useIsOwnEntry(entry);
  if (entry.correction) return false;
  if (entry.type === 'opening') return hasPermission('manage_credit');
  return entry.type === 'payment' && isOwnEntry && hasPermission('correct_entries');
}

function EntryView({ entry }: { entry: SupplierEntryRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const supplier = useSupplier(entry.supplierId).data;
  const canCorrect = useCanCorrect(entry);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const CorrectionSheet =
    entry.type === 'opening' ? CorrectOpeningPayableSheet : CorrectPaymentSheet;
  return (
    <Screen
      title={useEntryTitle(entry)}
      subtitle={supplier?.name}
      footer={
        canCorrect && (
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('corrections.correct')}
            isDisabled={!supplier}
            onPress={() => setIsCorrecting(true)}
          />
        )
      }
    >
      <ScrollContent isRefreshable>
        {entry.correction && (
          <CorrectionBanner
            correction={entry.correction}
            onOpenReplacement={entryId => navigation.push('SupplierEntry', { entryId })}
          />
        )}
        <EntryDetails entry={entry} />
        {supplier && (
          <RowGroup>
            <SupplierLinkRow supplier={supplier} />
          </RowGroup>
        )}
      </ScrollContent>
      {isCorrecting && supplier && (
        <CorrectionSheet
          entry={entry}
          supplier={supplier}
          onClose={() => setIsCorrecting(false)}
          onSaved={() => {
            showToast({ message: t('corrections.saved') });
            if (navigation.isFocused()) navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}

function EntryDetails({ entry }: { entry: SupplierEntryRead }): ReactNode {
  const { t } = useTranslation();
  const { getBranch, hasSeveralBranches } = useMember();
  const { formatFullDate, formatShortMoney } = useFormatters();
  const formatPayable = useFormatPayable();
  const change = new Big(entry.payableChange);
  const isAdvance = entry.type === 'opening' && change.lt(0);
  return (
    <>
      <AmountCard
        label={t(isAdvance ? 'suppliers.paidInAdvance' : 'common.amount')}
        amount={formatShortMoney(change.abs())}
        badge={entry.shiftId !== null && { label: t('suppliers.fromDrawer') }}
      />
      <RowGroup>
        <ValueRow label={t('common.date')} value={formatFullDate(entry.businessDate)} />
        {entry.reference !== '' && (
          <ValueRow label={t('suppliers.reference')} value={entry.reference} />
        )}
        {hasSeveralBranches && entry.branchId !== null && (
          <ValueRow label={t('common.branch')} value={getBranch(entry.branchId).name} />
        )}
        <ValueRow label={t('suppliers.enteredBy')} value={entry.createdByName} />
        <ValueRow label={t('suppliers.payableAfter')} value={formatPayable(entry.payableAfter)} />
      </RowGroup>
    </>
  );
}
