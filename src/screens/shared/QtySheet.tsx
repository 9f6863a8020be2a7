import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { NumberDisplay } from '../../components/NumberDisplay';
import { NumberPad } from '../../components/NumberPad';
import { ScannerInput } from '../../components/ScannerInput';
import { Sheet } from '../../components/Sheet';
import { Swatch } from '../../components/Swatch';
import { useDependencies } from '../../context/DependenciesContext';
import { useFormatters } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { getItemName } from '../../domain/items';
import type { StockTarget } from '../../domain/stockTargets';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { QTY_LIMITS, useNumberEntry } from '../../hooks/useNumberEntry';
import type { ItemSummary } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { formatNumberInput } from '../../utils/numberInput';

interface QtySheetProps {
  target: Pick<StockTarget, 'roll'> & { item: Omit<ItemSummary, 'barcode' | 'productId'> };
  /** Follows the roll's number under the title. */
  subtitle: string;
  initialQty?: string;
  maxQty?: string;
  /** In place of the general message for a quantity above `maxQty`. */
  tooLargeMessage?: string;
  allowsZero?: boolean;
  /** Returns the consequence of a valid quantity. */
  describeQty: (qty: Big) => string;
  submitLabel: string;
  /** The sheet closes once this or `onRemove` has finished, and shows its error if it fails. */
  onSubmit: (qty: Big) => unknown;
  onRemove?: () => unknown;
  removeLabel?: string;
  /** With it, a handheld scan submits the sheet and then passes its code on. */
  onNextCode?: (code: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for the meters or pieces of a roll or an item on a number pad. */
export function QtySheet(props: QtySheetProps): ReactNode {
  const { target, maxQty, allowsZero = false, onRemove, onNextCode, onClose } = props;
  const { item, roll } = target;
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const { haptics } = useDependencies();
  const showToast = useShowToast();
  const { text, value, pressKey } = useNumberEntry(formatNumberInput(props.initialQty), QTY_LIMITS);
  const submission = useAsyncAction(async (action: () => unknown, nextCode?: string) => {
    await action();
    onClose();
    if (nextCode) onNextCode?.(nextCode);
  });
  const isFabric = item.unit === 'meter';
  const isTooLarge = maxQty !== undefined && value.gt(maxQty);
  const isValid = text !== '' && !isTooLarge && (allowsZero || value.gt(0));
  const submitQty = (): unknown => props.onSubmit(value);

  function getMessage(): string | undefined {
    if (!isTooLarge) return text ? props.describeQty(value) : undefined;
    return props.tooLargeMessage ?? t('validation.tooLarge', { max: formatQty(maxQty, item.unit) });
  }

  function handleCode(code: string): void {
    if (isValid && !submission.isRunning) return submission.run(submitQty, code);
    haptics.signalFailure();
    showToast({ tone: 'danger', message: t('sales.scanIgnored') });
  }

  const footer = (
    <>
      <NumberPad hasDecimalPoint={isFabric} onKeyPress={pressKey} />
      <ErrorBanner error={submission.error} />
      <Row gap="sm">
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={props.removeLabel ?? t('common.remove')}
            onPress={() => submission.run(onRemove)}
          />
        )}
        <Button
          fills
          label={props.submitLabel}
          isDisabled={!isValid}
          isLoading={submission.isRunning}
          onPress={() => submission.run(submitQty)}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      title={getItemName(item)}
      subtitle={joinParts(roll && t('common.roll', { rollNo: roll.rollNo }), props.subtitle)}
      leading={<Swatch item={item} size={48} />}
      footer={footer}
      onClose={onClose}
    >
      <NumberDisplay
        text={text}
        unit={isFabric ? t('common.meterSymbol') : undefined}
        isInvalid={isTooLarge}
        message={getMessage()}
      />
      {props.children}
      {onNextCode && <ScannerInput isActive onCode={handleCode} />}
    </Sheet>
  );
}
