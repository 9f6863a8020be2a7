import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useMember } from '../../context/MemberContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ReceiptForm } from './components/ReceiptForm';

/** Edits one branch's receipt. With several branches and no `branchId`, it lists them first. */
export function ReceiptSettingsScreen({
  route,
}: StaticScreenProps<{ branchId: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, ownBranches, getBranch } = useMember();
  if (route.params || ownBranches.length === 1) {
    return <ReceiptForm branch={route.params ? getBranch(route.params.branchId) : branch} />;
  }
  return (
    <Screen title={t('printing.receiptTitle')} subtitle={t('printing.chooseBranch')}>
      <CardList
        items={ownBranches}
        getKey={({ id }) => id}
        renderItem={({ id, name, receiptHeader }) => (
          <ListRow
            icon="receipt-outline"
            title={name}
            subtitle={receiptHeader}
            onPress={() => navigation.push('ReceiptSettings', { branchId: id })}
          />
        )}
      />
    </Screen>
  );
}
