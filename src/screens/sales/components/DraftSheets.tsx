import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { type MenuItem, MenuSheet } from '../../../components/MenuSheet';
import { Swatch } from '../../../components/Swatch';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import type { PricedDraft } from '../../../domain/draftPricing';
import type { SlipDraft } from '../../../domain/slipDraft';
import { useSlipDrafts } from '../../../hooks/slipDrafts';
import { useStoredSlip } from '../../../hooks/slips';
import type { SheetState } from '../../../hooks/useSheet';
import { joinParts } from '../../../utils/formatters';
import { CustomerPickerSheet } from '../../shared/CustomerPickerSheet';
import { CancelSlipSheet } from './CancelSlipSheet';
import { DiscountSheet } from './DiscountSheet';

export type DraftSheetName = 'menu' | 'held' | 'customer' | 'discount' | 'discard' | 'cancel';

interface DraftSheetsProps {
  sheet: SheetState<DraftSheetName>;
  priced: PricedDraft;
  priceDraft: (draft: SlipDraft) => PricedDraft;
}

/** The sheets that act on the whole draft. */
export function DraftSheets({ sheet, priced, priceDraft }: DraftSheetsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney } = useFormatters();
  const showToast = useShowToast();
  const drafts = useSlipDrafts();
  const { draft } = drafts;
  const storedSlip = useStoredSlip(draft);

  function buildHeldItem(held: SlipDraft): MenuItem {
    const { rows, total } = priceDraft(held);
    return {
      leading: <Swatch item={rows[0]?.item ?? {}} />,
      title: held.customer?.name ?? t('sales.walkIn'),
      subtitle: joinParts(
        held.exchangeCredit && t('sales.exchange'),
        t('common.itemCount', { count: rows.length }),
        rows[0]?.item.productName,
      ),
      value: formatShortMoney(total),
      onPress: () => drafts.open(held),
    };
  }

  function describeDiscard({ number, exchangeCredit }: SlipDraft): string {
    if (exchangeCredit)
      return t('sales.discardExchangeHint', { amount: formatMoney(exchangeCredit) });
    return t(number ? 'sales.discardEditsHint' : 'sales.discardDraftHint');
  }

  function holdDraft(draftId: string): void {
    drafts.hold(draftId);
    showToast({ message: t('sales.held') });
  }

  if (sheet.name === 'held') {
    return (
      <MenuSheet
        title={t('sales.heldSlips')}
        items={drafts.heldDrafts.map(buildHeldItem)}
        onClose={sheet.close}
      />
    );
  }
  if (!draft) return null;
  switch (sheet.name) {
    case 'menu':
      return (
        <MenuSheet
          title={t('sales.thisSlip')}
          onClose={sheet.close}
          items={[
            draft.lines.length > 0 && {
              icon: 'pause-outline',
              title: t('sales.hold'),
              subtitle: t('sales.holdHint'),
              onPress: () => holdDraft(draft.id),
            },
            draft.customer !== null && {
              icon: 'person-remove-outline',
              title: t('sales.removeCustomer'),
              onPress: () => drafts.update(() => ({ customer: null })),
            },
            {
              icon: draft.number ? 'arrow-undo-outline' : 'trash-outline',
              tone: 'danger',
              title: t(draft.number ? 'sales.discardEdits' : 'sales.discardDraft'),
              onPress: () => sheet.open('discard'),
            },
            storedSlip !== undefined && {
              icon: 'trash-outline',
              tone: 'danger',
              title: t('sales.cancelSlip'),
              onPress: () => sheet.open('cancel'),
            },
          ]}
        />
      );
    case 'customer':
      return (
        <CustomerPickerSheet
          onPick={({ id, name }) => drafts.update(() => ({ customer: { id, name } }))}
          onClose={sheet.close}
        />
      );
    case 'discard':
      return (
        <ConfirmSheet
          isDestructive
          title={t(draft.number ? 'sales.discardEdits' : 'sales.discardDraft')}
          message={describeDiscard(draft)}
          confirmLabel={t('common.discard')}
          onConfirm={() => drafts.remove(draft.id)}
          onClose={sheet.close}
        />
      );
    case 'cancel':
      return storedSlip && <CancelSlipSheet slip={storedSlip} onClose={sheet.close} />;
    case 'discount':
      return (
        <DiscountSheet
          title={t('sales.slipDiscount')}
          kinds={['discountPercent', 'discount', 'targetTotal']}
          lines={priced.rows.map(row => row.pricingLine)}
          value={draft.slipDiscount}
          onChange={slipDiscount => drafts.update(() => ({ slipDiscount }))}
          onClose={sheet.close}
        />
      );
    case null:
      return null;
  }
}
