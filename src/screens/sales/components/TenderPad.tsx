import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/Chip';
import { IconTile } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { NumberPad } from '../../../components/NumberPad';
import { PAYMENT_ICONS } from '../../../components/paymentIcons';
import { PaymentReferenceField } from '../../../components/PaymentReferenceField';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import { applyNumberKey } from '../../../domain/numberPad';
import {
  computeRemainder,
  getMethodAmount,
  PAYMENT_METHODS,
  type PaymentEntry,
  suggestCashAmounts,
} from '../../../domain/payments';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { AMOUNT_LIMITS } from '../../../hooks/useNumberEntry';
import type { PaymentMethod } from '../../../services/generated';
import { radius, spacing } from '../../../theme';

interface TenderPadProps {
  total: string;
  entry: PaymentEntry;
  onChange: (entry: PaymentEntry) => void;
  /** Shown above the keys while khata is chosen. */
  ledgerDetail?: ReactNode;
}

/** The payment methods, and the keys that type the chosen method's amount. */
export function TenderPad(props: TenderPadProps): ReactNode {
  const { total, entry, onChange, ledgerDetail } = props;
  const { t } = useTranslation();
  const { formatShortAmount } = useFormatters();
  const styles = useStyles();
  const method = entry.activeMethod;
  const typedAmount = entry.typedAmounts[method];

  function setTypedAmount(amount: string | undefined): void {
    onChange({ ...entry, typedAmounts: { ...entry.typedAmounts, [method]: amount } });
  }

  function renderDetail(): ReactNode {
    if (method === 'ledger') return ledgerDetail;
    if (method === 'cash') {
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
      <Row gap="sm" align="stretch" wraps style={styles.tiles}>
        {PAYMENT_METHODS.map(option => (
          <MethodTile key={option} method={option} {...props} />
        ))}
      </Row>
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

function MethodTile({
  method,
  total,
  entry,
  onChange,
}: TenderPadProps & { method: PaymentMethod }): ReactNode {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormatters();
  const styles = useStyles();
  const isShort = useIsShortScreen();
  const amount = getMethodAmount(entry, total, method);
  const isActive = method === entry.activeMethod;
  const name = t(`common.methods.${method}`);
  const amountText = isActive || amount.gt(0) ? formatShortAmount(amount) : null;
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      label={amountText ? `${name}, ${amountText}` : name}
      onPress={() => onChange({ ...entry, activeMethod: method })}
      style={[styles.tile, isShort && styles.shortTile, isActive && styles.activeTile]}
    >
      <IconTile name={PAYMENT_ICONS[method]} size={isShort ? 32 : 40} />
      <Stack gap="none" fills>
        <AppText
          preset={amountText ? 'caption' : 'control'}
          color={amountText ? 'textSecondary' : 'textPrimary'}
          shrinksToFit
        >
          {name}
        </AppText>
        {amountText && (
          <AppText preset={isShort ? 'control' : 'title'} shrinksToFit>
            {amountText}
          </AppText>
        )}
      </Stack>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexGrow: 1, maxHeight: 200, alignContent: 'stretch' },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  shortTile: { minHeight: 48 },
  activeTile: { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
  keys: { flexGrow: 2 },
}));
