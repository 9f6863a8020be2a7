import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { DiscardSheet } from '../../../components/ConfirmSheet';
import { NumberDisplay } from '../../../components/NumberDisplay';
import { NumberPad } from '../../../components/NumberPad';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../context/MemberContext';
import { useCloseShift } from '../../../hooks/shifts';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { AMOUNT_LIMITS, type NumberEntry, useNumberEntry } from '../../../hooks/useNumberEntry';
import type { ShiftRead } from '../../../services/generated';
import { formatMoneyInput } from '../../../utils/numberInput';

/** On a shorter screen the shortcuts would push the number pad under the buttons. */
const HEIGHT_WITH_SHORTCUTS = 620;

interface CloseShiftSheetProps {
  shift: ShiftRead;
  onClose: () => void;
}

/** Asks for the count, then for what stays in the drawer. It never shows the expected cash. */
export function CloseShiftSheet({ shift, onClose }: CloseShiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatTypedMoney } = useFormatters();
  const closeShift = useCloseShift(shift.id);
  const counted = useNumberEntry('', AMOUNT_LIMITS);
  const retained = useNumberEntry('', AMOUNT_LIMITS);
  const [step, setStep] = useState<'count' | 'retain'>('count');
  const [isDiscarding, setIsDiscarding] = useState(false);
  const hasCount = counted.text !== '';
  const closing = useAsyncAction(() =>
    closeShift.mutateAsync({
      countedCash: counted.value.toFixed(2),
      retainedCash: retained.value.toFixed(2),
    }),
  );

  function confirmCount(): void {
    const suggestion = counted.value.lt(shift.openingFloat) ? counted.text : shift.openingFloat;
    retained.suggest(formatMoneyInput(suggestion));
    setStep('retain');
  }

  const countFooter = (
    <Button label={t('shifts.closing.next')} isDisabled={!hasCount} onPress={confirmCount} />
  );
  // Recount takes the position of Next, so that a double tap cannot close the shift.
  const retainFooter = (
    <>
      <ErrorBanner error={closing.error} />
      <Button
        label={t('shifts.closing.close')}
        isDisabled={retained.value.gt(counted.value)}
        isLoading={closing.isRunning}
        onPress={closing.run}
      />
      <Button
        variant="neutral"
        label={t('shifts.closing.recount')}
        isDisabled={closing.isRunning}
        onPress={() => setStep('count')}
      />
    </>
  );
  return (
    <Sheet
      title={t(`shifts.closing.${step}Title`)}
      subtitle={t(`shifts.closing.${step}Hint`, { amount: formatMoney(counted.value) })}
      footer={step === 'count' ? countFooter : retainFooter}
      canDismiss={() => {
        setIsDiscarding(hasCount);
        return !hasCount;
      }}
      onClose={onClose}
    >
      {step === 'count' ? (
        <>
          <NumberDisplay text={formatTypedMoney(counted.text)} />
          <NumberPad onKeyPress={counted.pressKey} />
        </>
      ) : (
        <RetainedCashEntry
          retained={retained}
          counted={counted}
          openingFloat={shift.openingFloat}
        />
      )}
      {isDiscarding && <DiscardSheet onConfirm={onClose} onClose={() => setIsDiscarding(false)} />}
    </Sheet>
  );
}

interface RetainedCashEntryProps {
  retained: NumberEntry;
  counted: NumberEntry;
  openingFloat: string;
}

function RetainedCashEntry({ retained, counted, openingFloat }: RetainedCashEntryProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney, formatTypedMoney } = useFormatters();
  const isShort = useIsShortScreen(HEIGHT_WITH_SHORTCUTS);
  const removedCash = counted.value.minus(retained.value);
  const shortcuts = [
    { label: t('shifts.closing.retainFloat'), amount: openingFloat },
    { label: t('shifts.closing.retainAll'), amount: counted.text },
    { label: t('shifts.closing.retainNothing'), amount: '0' },
  ].filter(({ amount }) => counted.value.gte(amount));
  return (
    <>
      <NumberDisplay
        text={formatTypedMoney(retained.text)}
        isInvalid={removedCash.lt(0)}
        message={
          removedCash.lt(0)
            ? t('shifts.closing.aboveCount')
            : t('shifts.closing.takeOut', { amount: formatShortMoney(removedCash) })
        }
      />
      {!isShort && (
        <ChipRow>
          {shortcuts.map(({ label, amount }) => (
            <Chip
              key={label}
              fills
              label={label}
              onPress={() => retained.suggest(formatMoneyInput(amount))}
            />
          ))}
        </ChipRow>
      )}
      <NumberPad onKeyPress={retained.pressKey} />
    </>
  );
}
