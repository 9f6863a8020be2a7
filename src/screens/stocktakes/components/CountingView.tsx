import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { TotalLine } from '../../../components/TotalLine';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { type Toast, useShowToast } from '../../../context/ToastContext';
import type { Catalogue, CodeMatch } from '../../../domain/catalogue';
import { getItemName } from '../../../domain/items';
import { getAvailableQty, getTargetId, type StockTarget } from '../../../domain/stockTargets';
import { usePostStocktake, useRecordCount } from '../../../hooks/stocktakes';
import { useCodeLookup } from '../../../hooks/useCodeLookup';
import { getApiError } from '../../../services/apiErrors';
import type { CatalogueItem, StocktakeRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { BatchScanner, buildErrorToast } from '../../shared/BatchScanner';
import { ItemPickerSheet } from '../../shared/ItemPickerSheet';
import { RollPickerSheet } from '../../shared/RollPickerSheet';
import { ScanOrFindButtons } from '../../shared/ScanOrFindButtons';
import { getDifferenceKind } from '../stocktakeStatus';
import { CancelSheet, PostSheet } from './ClosingSheets';
import { CountProgress } from './CountProgress';
import { CountSheet } from './CountSheet';
import { CountList, UncountedList } from './StocktakeLists';
import { type StocktakeTab, StocktakeTabs } from './StocktakeTabs';

type OpenSheet =
  | { name: 'items' | 'post' | 'cancel' }
  | { name: 'rolls'; item: CatalogueItem }
  | { name: 'count'; target: StockTarget };

/** An open stocktake: counting, and the review that leads to posting. */
export function CountingView({
  stocktake,
  catalogue,
}: {
  stocktake: StocktakeRead;
  catalogue: Catalogue;
}): ReactNode {
  const { id, number, branchId } = stocktake;
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const { formatShortMoney, formatQty } = useFormatters();
  const showToast = useShowToast();
  const lookUpCode = useCodeLookup(branchId, { includesArchived: true });
  const recordCount = useRecordCount(id);
  const posting = usePostStocktake(id);
  const [tab, setTab] = useState<StocktakeTab>('counted');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeSheet = (): void => setSheet(null);
  const askCount = (target: StockTarget): void => setSheet({ name: 'count', target });

  function openMatch({ item, roll }: CodeMatch): void {
    if (!roll && item.rolls.length > 0) setSheet({ name: 'rolls', item });
    else askCount({ item, roll });
  }

  /** Each scan of a price tag counts one more piece. Fabric asks for its length. */
  async function countCode(code: string): Promise<Toast | undefined> {
    const lookup = await lookUpCode(code);
    if (!lookup.match) return { tone: 'danger', message: lookup.message };
    const { variantId, unit } = lookup.match.item;
    if (unit === 'meter') {
      openMatch(lookup.match);
      return undefined;
    }
    const { item, qty } = await recordCount.mutateAsync({ variantId, qty: '1', isAddition: true });
    return { message: joinParts(getItemName(item), formatQty(qty, unit)) };
  }

  async function countNextCode(code: string): Promise<void> {
    const toast = await countCode(code).catch(buildErrorToast);
    if (toast) showToast(toast);
  }

  function renderSheet(): ReactNode {
    switch (sheet?.name) {
      case 'items':
        return (
          <ItemPickerSheet
            branchId={branchId}
            includesArchived
            onPick={item => openMatch({ item })}
            onClose={closeSheet}
          />
        );
      case 'rolls':
        return <RollPickerSheet item={sheet.item} onPick={askCount} onClose={closeSheet} />;
      case 'count':
        return (
          <CountSheet
            key={getTargetId(sheet.target)}
            stocktake={stocktake}
            target={sheet.target}
            recordedQty={getAvailableQty(catalogue, sheet.target)}
            onNextCode={code => void countNextCode(code)}
            onClose={closeSheet}
          />
        );
      case 'post':
        return (
          <PostSheet stocktake={stocktake} onPost={posting.mutateAsync} onClose={closeSheet} />
        );
      case 'cancel':
        return <CancelSheet stocktake={stocktake} onClose={closeSheet} />;
      default:
        return null;
    }
  }

  const header = <CountProgress stocktake={stocktake} />;
  const hasCounts = stocktake.countedCount > 0;
  const isComplete = hasCounts && stocktake.uncountedCount === 0;
  const footer =
    hasCounts && tab === 'differences' ? (
      <>
        <TotalLine
          label={t(`stocktakes.differenceValues.${getDifferenceKind(stocktake)}`)}
          value={formatShortMoney(stocktake.differenceValue)}
        />
        <Button label={t('stocktakes.post')} onPress={() => setSheet({ name: 'post' })} />
      </>
    ) : (
      <>
        <ScanOrFindButtons
          isPrimary={!isComplete}
          onScan={() => setIsCameraOpen(true)}
          onFind={() => setSheet({ name: 'items' })}
        />
        {hasCounts && (
          <Button
            variant={isComplete ? 'primary' : 'neutral'}
            label={t('stocktakes.review')}
            onPress={() => setTab('differences')}
          />
        )}
      </>
    );

  return (
    <Screen
      title={t('stocktakes.number', { number })}
      subtitle={getBranch(branchId).name}
      actions={[
        {
          icon: 'trash-outline',
          label: t('stocktakes.cancel'),
          onPress: () => setSheet({ name: 'cancel' }),
        },
      ]}
      toolbar={<StocktakeTabs stocktake={stocktake} value={tab} onChange={setTab} />}
      footer={footer}
    >
      {tab === 'uncounted' ? (
        <UncountedList stocktakeId={id} header={header} onCount={askCount} />
      ) : (
        <CountList
          key={tab}
          stocktakeId={id}
          onlyDifferences={hasCounts && tab === 'differences'}
          header={header}
          outdatedIds={getApiError(posting.error)?.lineIds}
          onCount={askCount}
        />
      )}
      <BatchScanner
        isCameraOpen={isCameraOpen}
        sheet={renderSheet()}
        onCode={countCode}
        onCloseCamera={() => setIsCameraOpen(false)}
      />
    </Screen>
  );
}
