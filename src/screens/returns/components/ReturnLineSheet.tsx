import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/Chip';
import { FieldFrame } from '../../../components/TextField';
import { useFormatters } from '../../../context/MemberContext';
import { computeReturnableQty } from '../../../domain/reversals';
import type { ReturnLine, SlipLineRead } from '../../../services/generated';
import { QtySheet } from '../../shared/QtySheet';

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
  const [damaged, setDamaged] = useState(value?.damaged ?? false);

  return (
    <QtySheet
      target={{ item: line }}
      subtitle={subtitle}
      initialQty={value?.qty ?? returnableQty.toFixed()}
      maxQty={returnableQty.toFixed()}
      tooLargeMessage={t('returns.onlyReturnable', { qty: formatQty(returnableQty, line.unit) })}
      describeQty={qty =>
        t('returns.customerKeeps', { qty: formatQty(returnableQty.minus(qty), line.unit) })
      }
      submitLabel={t(value ? 'common.save' : 'returns.addToReturn')}
      onSubmit={qty => onChange({ lineId: line.id, qty: qty.toFixed(), damaged })}
      removeLabel={t('returns.removeFromReturn')}
      onRemove={value && (() => onChange(null))}
      onClose={onClose}
    >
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
    </QtySheet>
  );
}
