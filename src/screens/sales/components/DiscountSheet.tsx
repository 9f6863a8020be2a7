import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { NumberDisplay } from '../../../components/NumberDisplay';
import { NumberPad } from '../../../components/NumberPad';
import { Sheet } from '../../../components/Sheet';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { priceSlip, type PricingLine, type SlipDiscount } from '../../../domain/pricing';
import { AMOUNT_LIMITS, useNumberEntry } from '../../../hooks/useNumberEntry';
import { formatNumberInput } from '../../../utils/numberInput';

const PERCENT_LIMITS = { integerDigits: 3, decimalPlaces: 3 };

type DiscountKind = keyof SlipDiscount;

interface DiscountSheetProps {
  title: string;
  kinds: DiscountKind[];
  /** What the discount is taken from: one line, or all lines of the slip. */
  lines: PricingLine[];
  value: SlipDiscount;
  onChange: (discount: SlipDiscount) => void;
  onClose: () => void;
}

export function DiscountSheet({
  title,
  kinds,
  lines,
  value,
  onChange,
  onClose,
}: DiscountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatTypedMoney } = useFormatters();
  const { discountCapPercent } = useMember().business;
  const savedKind = kinds.find(candidate => value[candidate]);
  const [kind, setKind] = useState(savedKind ?? 'discountPercent');
  const isPercent = kind === 'discountPercent';
  const entry = useNumberEntry(
    formatNumberInput(value[kind]),
    isPercent ? PERCENT_LIMITS : AMOUNT_LIMITS,
  );

  const before = priceSlip(lines);
  const maxValue = {
    discountPercent: 100,
    discount: before.subtotal.minus(before.discountTotal),
    targetTotal: before.total,
  }[kind];
  const isTooLarge = entry.value.gt(maxValue);
  const discount = entry.text ? { [kind]: entry.value.toFixed() } : {};

  function describeEffect(): string {
    if (isTooLarge) {
      const max = isPercent ? formatPercent(maxValue) : formatMoney(maxValue);
      return t('validation.tooLarge', { max });
    }
    const { total } = priceSlip(lines, discount);
    return kind === 'targetTotal' && total.eq(entry.value)
      ? t('sales.amountOff', { amount: formatMoney(before.total.minus(total)) })
      : t('sales.comesTo', { amount: formatMoney(total) });
  }

  function saveDiscount(saved: SlipDiscount): void {
    onChange(saved);
    onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={
        discountCapPercent
          ? t('sales.discountCap', { percent: formatPercent(discountCapPercent) })
          : t('sales.beforeDiscount', { amount: formatMoney(before.total) })
      }
      onClose={onClose}
      footer={
        <>
          <NumberPad onKeyPress={entry.pressKey} />
          <Row gap="sm">
            {savedKind && (
              <Button
                variant="neutral"
                label={t('common.remove')}
                onPress={() => saveDiscount({})}
              />
            )}
            <Button
              fills
              label={t('common.apply')}
              isDisabled={isTooLarge}
              onPress={() => saveDiscount(discount)}
            />
          </Row>
        </>
      }
    >
      <ChipGroup
        options={kinds.map(option => ({
          value: option,
          label: t(`sales.discountKinds.${option}`),
        }))}
        value={kind}
        onChange={nextKind => {
          setKind(nextKind);
          entry.suggest('');
        }}
      />
      <NumberDisplay
        text={isPercent ? entry.text : formatTypedMoney(entry.text)}
        unit={isPercent ? '%' : undefined}
        isInvalid={isTooLarge}
        message={describeEffect()}
      />
    </Sheet>
  );
}
