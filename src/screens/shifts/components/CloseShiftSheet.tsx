import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { DiscardSheet } from '../../../components/ConfirmSheet';
import { Row, Stack } from '../../../components/Layout';
import { NumberDisplay } from '../../../components/NumberDisplay';
import { NumberPad } from '../../../components/NumberPad';
import { Sheet } from '../../../components/Sheet';
import { SubmissionBanner } from '../../../components/SubmissionBanner';
import { useFormatters } from '../../../context/MemberContext';
import { useCloseShift } from '../../../hooks/shifts';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBannerHeight } from '../../../hooks/useBannerHeight';
import { useIsOnline } from '../../../hooks/useIsOnline';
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
  const isOnline = useIsOnline();
  const bannerHeight = useBannerHeight(closeShift.error);
  const isShort = useIsShortScreen(HEIGHT_WITH_SHORTCUTS + bannerHeight);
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

  function restartCount(): void {
    closeShift.reset();
    setStep('count');
  }

  const countFooter = (
    <Button label={t('shifts.closing.next')} isDisabled={!hasCount} onPress={confirmCount} />
  );
  // Recount takes the position of Next, so that a double tap cannot close the shift. The buttons
  // share a row only under a banner, when Close is disabled or has already been tapped.
  const isSingleRow = isShort && bannerHeight > 0;
  const ButtonGroup = isSingleRow ? Row : Stack;
  const retainFooter = (
    <ButtonGroup gap="sm">
      <Button
        fills={isSingleRow}
        label={t('shifts.closing.close')}
        isDisabled={!isOnline || retained.value.gt(counted.value)}
        isLoading={closing.isRunning}
        onPress={closing.run}
      />
      <Button
        variant="neutral"
        label={t('shifts.closing.recount')}
        isDisabled={closing.isRunning}
        onPress={restartCount}
      />
    </ButtonGroup>
  );
  return (
    <Sheet
      title={t(`shifts.closing.${step}Title`)}
      subtitle={t(`shifts.closing.${step}Hint`, { amount: formatMoney(counted.value) })}
      footer={
        <>
          <SubmissionBanner error={closeShift.error} />
          {step === 'count' ? countFooter : retainFooter}
        </>
      }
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
          hasShortcuts={!isShort}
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
  hasShortcuts: boolean;
}

function RetainedCashEntry(props: RetainedCashEntryProps): ReactNode {
  const { retained, counted, openingFloat, hasShortcuts } = props;
  const { t } = useTranslation();
  const { formatShortMoney, formatTypedMoney } = useFormatters();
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
      {hasShortcuts && (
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
