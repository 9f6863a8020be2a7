import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { useTransfer } from '../../hooks/transfers';
import { TransferBuilder } from './components/TransferBuilder';

export function EditTransferScreen({
  route,
}: StaticScreenProps<{ transferId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('transfers.transfer')} query={useTransfer(route.params.transferId)}>
      {transfer => <TransferBuilder fromBranch={transfer.fromBranch} transfer={transfer} />}
    </QueryScreen>
  );
}
