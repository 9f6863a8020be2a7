import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { NumberDisplay } from '../../../components/NumberDisplay';
import { NumberPad } from '../../../components/NumberPad';
import { Sheet } from '../../../components/Sheet';
import { Swatch } from '../../../components/Swatch';
import { FieldFrame } from '../../../components/TextField';
import { useFormatters } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import { computeReturnableQty } from '../../../domain/reversals';
import { QTY_LIMITS, useNumberEntry } from '../../../hooks/useNumberEntry';
import type { ReturnLine, SlipLineRead } from '../../../services/generated';

interface ReturnLineSheetProps {
  line: SlipLineRead;
  subtitle: string;
  value: ReturnLine | undefined;
  /** Receives null if the line is taken out of the return. */
  onChange: (value: ReturnLine | null) => void;
  onClose: () => void;
}

/** Asks how much of `line` comes back, and whether it is damaged. */
export function ReturnLineSheet(props: ReturnLineSheetProps): ReactNode {
  const { line, subtitle, value, onChange, onClose } = props;
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const returnableQty = computeReturnableQty(line);
  const entry = useNumberEntry(value?.qty ?? returnableQty.toFixed(), QTY_LIMITS);
  const [damaged, setDamaged] = useState(value?.damaged ?? false);
  const keptQty = returnableQty.minus(entry.value);
  const isFabric = line.unit === 'meter';

  function submitLine(changed: ReturnLine | null): void {
    onChange(changed);
    onClose();
  }

  return (
    <Sheet
      title={getItemName(line)}
      subtitle={subtitle}
      leading={<Swatch item={line} size={48} />}
      onClose={onClose}
      footer={
        <Row gap="sm">
          {value && (
            <IconButton
              icon="trash-outline"
              label={t('returns.removeFromReturn')}
              onPress={() => submitLine(null)}
            />
          )}
          <Button
            fills
            label={t(value ? 'common.save' : 'returns.addToReturn')}
            isDisabled={entry.value.eq(0) || keptQty.lt(0)}
            onPress={() => submitLine({ lineId: line.id, qty: entry.value.toFixed(), damaged })}
          />
        </Row>
      }
    >
      <NumberDisplay
        text={entry.text}
        unit={isFabric ? t('common.meterSymbol') : undefined}
        isInvalid={keptQty.lt(0)}
        message={
          keptQty.lt(0)
            ? t('returns.onlyReturnable', { qty: formatQty(returnableQty, line.unit) })
            : t('returns.customerKeeps', { qty: formatQty(keptQty, line.unit) })
        }
      />
      <FieldFrame
        hidesLabel
        label={t('returns.condition')}
        hint={t(`returns.conditionHints.${damaged ? 'damaged' : line.unit}`)}
      >
        <ChipGroup
          options={[
            { value: false, label: t('returns.undamaged') },
            { value: true, label: t('returns.damaged') },
          ]}
          value={damaged}
          onChange={setDamaged}
        />
      </FieldFrame>
      <NumberPad hasDecimalPoint={isFabric} onKeyPress={entry.pressKey} />
    </Sheet>
  );
}
