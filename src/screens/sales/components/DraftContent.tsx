import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormatters } from '../../../context/MemberContext';
import type { Catalogue } from '../../../domain/catalogue';
import { findMixedDyeLots, type PricedDraft } from '../../../domain/draftPricing';
import { getItemName } from '../../../domain/items';
import { useSlipDrafts } from '../../../hooks/slipDrafts';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { sumDecimals } from '../../../utils/decimal';
import { NoProductsState } from '../../shared/NoProductsState';
import { DiscountCapBanner } from './DiscountCapBanner';
import { DraftLineRow } from './DraftLineRow';
import type { DraftSheetName } from './DraftSheets';
import { ExchangeBanner } from './ExchangeBanner';
import type { LineTarget } from './LineSheet';
import { QuickPicks } from './QuickPicks';

interface DraftContentProps {
  catalogue: Catalogue;
  priced: PricedDraft;
  refusedLineIds?: string[] | null;
  onOpenLine: (target: LineTarget) => void;
  onOpenSheet: (name: DraftSheetName) => void;
}

/** Memoized, so that opening the sheet for a scan does not render every line again. */
export const DraftContent = memo(function DraftContent(props: DraftContentProps): ReactNode {
  const { catalogue, priced, onOpenLine, onOpenSheet } = props;
  const { t } = useTranslation();
  const { draft, heldDrafts } = useSlipDrafts();
  // On a short screen, the quick picks would push the lines out of view.
  const showsLinesFirst = useIsShortScreen() && priced.rows.length > 0;
  if (catalogue.items.length === 0) return <NoProductsState />;
  const quickPicks = <QuickPicks catalogue={catalogue} onPick={item => onOpenLine({ item })} />;
  return (
    <>
      {!showsLinesFirst && quickPicks}
      {draft?.exchangeCredit && <ExchangeBanner credit={draft.exchangeCredit} />}
      {priced.rows.length > 0 ? (
        <DraftLines {...props} />
      ) : (
        <EmptyState
          icon="barcode-outline"
          title={t('sales.emptySlip')}
          message={t('sales.emptySlipHint')}
        />
      )}
      {heldDrafts.length > 0 && (
        <RowGroup>
          <ListRow
            icon="pause-outline"
            tone="warning"
            title={t('sales.heldCount', { count: heldDrafts.length })}
            onPress={() => onOpenSheet('held')}
          />
        </RowGroup>
      )}
      {showsLinesFirst && quickPicks}
    </>
  );
});

function DraftLines({
  priced,
  refusedLineIds,
  onOpenLine,
  onOpenSheet,
}: DraftContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const customer = useSlipDrafts().draft?.customer;
  const lineSum = sumDecimals(priced.rows.map(row => row.lineTotal));
  const slipDiscount = lineSum.minus(priced.subtotal.minus(priced.discountTotal));
  return (
    <>
      <SectionTitle title={t('sales.onThisSlip')} />
      <DiscountCapBanner lines={priced.lines} />
      {findMixedDyeLots(priced.rows).map(item => (
        <Banner
          key={item.variantId}
          icon="color-palette-outline"
          title={t('sales.shadeWarning')}
          message={t('sales.shadeWarningHint', { name: getItemName(item) })}
        />
      ))}
      <RowGroup>
        {priced.rows.map(row => (
          <DraftLineRow
            key={row.line.id}
            row={row}
            isRefused={refusedLineIds?.includes(row.line.id) ?? false}
            onEdit={() => onOpenLine(row)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={customer ? 'person-outline' : 'person-add-outline'}
          title={customer?.name ?? t('customers.addCustomer')}
          subtitle={t(customer ? 'sales.changeCustomer' : 'sales.neededForLedger')}
          onPress={() => onOpenSheet('customer')}
        />
        <ListRow
          icon="pricetag-outline"
          title={t('sales.slipDiscount')}
          subtitle={slipDiscount.gt(0) ? undefined : t('sales.slipDiscountHint')}
          value={slipDiscount.gt(0) ? formatAmount(slipDiscount.neg()) : undefined}
          valueColor="success"
          onPress={() => onOpenSheet('discount')}
        />
      </RowGroup>
    </>
  );
}
