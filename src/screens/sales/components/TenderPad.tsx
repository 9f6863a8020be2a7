import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '../../../components/Chip';
import { Stack } from '../../../components/Layout';
import { NumberPad } from '../../../components/NumberPad';
import { PaymentReferenceField } from '../../../components/PaymentReferenceField';
import { useFormatters } from '../../../context/MemberContext';
import { applyNumberKey } from '../../../domain/numberPad';
import { computeRemainder, type PaymentEntry, suggestCashAmounts } from '../../../domain/payments';
import { AMOUNT_LIMITS } from '../../../hooks/useNumberEntry';
import { MethodTiles } from './MethodTiles';

interface TenderPadProps {
  total: string;
  entry: PaymentEntry;
  isCompact: boolean;
  hasCashShortcuts: boolean;
  onChange: (entry: PaymentEntry) => void;
  /** Shown above the keys while khata is chosen. */
  ledgerDetail?: ReactNode;
}

/** The payment methods, and the keys that type the chosen method's amount. */
export function TenderPad({
  total,
  entry,
  isCompact,
  hasCashShortcuts,
  onChange,
  ledgerDetail,
}: TenderPadProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormatters();
  const method = entry.activeMethod;
  const typedAmount = entry.typedAmounts[method];

  function setTypedAmount(amount: string | undefined): void {
    onChange({ ...entry, typedAmounts: { ...entry.typedAmounts, [method]: amount } });
  }

  function renderDetail(): ReactNode {
    if (method === 'ledger') return ledgerDetail;
    if (method === 'cash') {
      if (!hasCashShortcuts) return null;
      const suggestions = suggestCashAmounts(computeRemainder(entry, total)).map(value => ({
        value,
        label: formatShortAmount(value),
      }));
      return (
        <ChipGroup
          options={[{ value: undefined, label: t('sales.exact') }, ...suggestions]}
          value={typedAmount}
          onChange={setTypedAmount}
        />
      );
    }
    return (
      <PaymentReferenceField
        method={method}
        value={entry.references[method] ?? ''}
        onChangeText={text =>
          onChange({ ...entry, references: { ...entry.references, [method]: text } })
        }
      />
    );
  }

  return (
    <>
      <MethodTiles
        total={total}
        entry={entry}
        isCompact={isCompact}
        onSelect={activeMethod => onChange({ ...entry, activeMethod })}
      />
      <Stack gap="sm" style={styles.keys}>
        {renderDetail()}
        <NumberPad
          fills
          onKeyPress={key => setTypedAmount(applyNumberKey(typedAmount ?? '', key, AMOUNT_LIMITS))}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ keys: { flexGrow: 2, maxHeight: 560 } });
