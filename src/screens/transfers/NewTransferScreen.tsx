import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { useCatalogue } from '../../hooks/catalogue';
import { TransferBuilder } from './components/TransferBuilder';

/** `code` is the barcode of a roll to start with. */
export function NewTransferScreen({
  route,
}: StaticScreenProps<{ fromBranch: string; code?: string }>): ReactNode {
  const { fromBranch, code } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('transfers.new')} query={useCatalogue(fromBranch)}>
      {() => <TransferBuilder fromBranch={fromBranch} initialCode={code} />}
    </QueryScreen>
  );
}
