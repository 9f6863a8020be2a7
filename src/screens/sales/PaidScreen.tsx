import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { ReceiptView } from '../../components/ReceiptView';
import { ScannerInput } from '../../components/ScannerInput';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SuccessSummary } from '../../components/SuccessSummary';
import { useFormatters, useMember } from '../../context/MemberContext';
import { buildSlipReceipt } from '../../domain/slipReceipt';
import { useSlip } from '../../hooks/slips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SlipRead } from '../../services/generated';
import { isPositive } from '../../utils/decimal';
import { ReceiptActions } from '../shared/ReceiptActions';
import { NextSlipButtons } from './components/NextSlipButtons';

export function PaidScreen({
  route,
}: StaticScreenProps<{ slipId: string; isFromQueue: boolean }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('sales.paid')} query={useSlip(route.params.slipId)}>
      {slip => <PaidView slip={slip} isFromQueue={route.params.isFromQueue} />}
    </QueryScreen>
  );
}

function PaidView({ slip, isFromQueue }: { slip: SlipRead; isFromQueue: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { business, getBranch } = useMember();
  const { formatMoney } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const receipt = buildSlipReceipt(slip, business, getBranch(slip.branchId));
  const hasChange = isPositive(slip.changeDue);
  return (
    <Screen
      footer={
        <>
          <ReceiptActions
            printsAutomatically
            receipt={receipt}
            fileName={`slip-${slip.number}`}
            onSheetToggle={setIsSheetOpen}
          />
          <NextSlipButtons isFromQueue={isFromQueue} />
        </>
      }
    >
      <ScrollContent>
        <SuccessSummary
          label={t(hasChange ? 'sales.paidGiveChange' : 'sales.paid')}
          amount={formatMoney(hasChange ? slip.changeDue : slip.total)}
        />
        <ReceiptView receipt={receipt} />
      </ScrollContent>
      <ScannerInput
        isActive={!isSheetOpen}
        onCode={code => navigation.replace('SlipBuilder', { code })}
      />
    </Screen>
  );
}
