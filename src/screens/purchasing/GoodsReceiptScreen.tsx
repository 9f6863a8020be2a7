import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { CorrectionBanner } from '../../components/Corrections';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters, useMember } from '../../context/MemberContext';
import { MAX_LABEL_COUNT } from '../../domain/labels';
import { useGoodsReceipt } from '../../hooks/goodsReceipts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { GoodsReceiptLineRead, GoodsReceiptRead } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { AmountCard } from '../shared/AmountCard';
import { SupplierLinkRow, useReceiptBadge } from './components/DocumentRows';
import { GroupCard } from './components/GroupCard';
import { groupReceiptLines } from './purchaseDraft';
import { useQtySummary } from './useQtySummary';

export function GoodsReceiptScreen({ route }: StaticScreenProps<{ receiptId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('purchasing.receipt')} query={useGoodsReceipt(route.params.receiptId)}>
      {receipt => <ReceiptDetail receipt={receipt} />}
    </QueryScreen>
  );
}

/** Lists a variant's id once per price tag: one for each piece, and one for unrolled fabric. */
function listTagVariantIds({ item, qty, rollId }: GoodsReceiptLineRead): string[] {
  if (rollId) return [];
  const tagCount = item.unit === 'piece' ? Math.min(Number(qty), MAX_LABEL_COUNT) : 1;
  return Array.from({ length: tagCount }, () => item.variantId);
}

function ReceiptDetail({ receipt }: { receipt: GoodsReceiptRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const groups = groupReceiptLines(receipt.lines);

  function openLabels(): void {
    navigation.navigate('Labels', {
      branchId: receipt.branchId,
      rollIds: receipt.lines.flatMap(line => line.rollId ?? []),
      variantIds: receipt.lines.flatMap(listTagVariantIds),
    });
  }

  return (
    <Screen
      title={t('purchasing.receiptNumber', { number: receipt.number })}
      subtitle={getBranch(receipt.branchId).name}
      footer={
        !receipt.correction && (
          <Row gap="sm">
            <Button
              fills
              variant="secondary"
              icon="create-outline"
              label={t('corrections.correct')}
              onPress={() => navigation.navigate('CorrectReceipt', { receiptId: receipt.id })}
            />
            <Button
              fills
              icon="pricetags-outline"
              label={t('purchasing.printLabels')}
              onPress={openLabels}
            />
          </Row>
        )
      }
    >
      <CardList
        layout="cards"
        items={groups}
        getKey={group => group.key}
        header={
          <>
            <ReceiptSummary receipt={receipt} />
            <SectionTitle title={useQtySummary(groups)} />
          </>
        }
        renderItem={group => (
          <GroupCard
            group={group}
            onEntryPress={({ roll }) => roll && navigation.push('RollDetail', { rollId: roll.id })}
          />
        )}
      />
    </Screen>
  );
}

function ReceiptSummary({ receipt }: { receipt: GoodsReceiptRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatShortMoney } = useFormatters();
  const { correction, poId, reference } = receipt;
  return (
    <>
      {correction && (
        <CorrectionBanner
          correction={correction}
          onOpenReplacement={receiptId => navigation.push('GoodsReceipt', { receiptId })}
        />
      )}
      <AmountCard
        label={t('purchasing.billed')}
        amount={formatShortMoney(receipt.total)}
        badge={useReceiptBadge(receipt)}
        caption={joinParts(
          formatDateTime(receipt.at),
          t('common.byName', { name: receipt.receivedByName }),
          reference && t('purchasing.bill', { reference }),
        )}
      />
      <RowGroup>
        <SupplierLinkRow supplier={receipt.supplier} />
        {poId !== null && (
          <ListRow
            icon="document-text-outline"
            title={t('purchasing.orderNumber', { number: receipt.poNumber })}
            onPress={() => navigation.push('PurchaseOrder', { orderId: poId })}
          />
        )}
      </RowGroup>
    </>
  );
}
