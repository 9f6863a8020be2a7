import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useFormatters } from '../../../context/MemberContext';
import { useSheet } from '../../../hooks/useSheet';
import { countLines } from '../purchaseDraft';
import { type GroupSheetProps, RollCostSheet } from './GroupSheets';

interface RollGroupActionsProps extends Omit<GroupSheetProps, 'onClose'> {
  onRemove: () => void;
}

/** The chips that edit the cost and dye lot of a group of rolls, or remove the group. */
export function RollGroupActions({ group, onChange, onRemove }: RollGroupActionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const sheet = useSheet<'cost' | 'dyeLot' | 'removal'>();
  const { cost, dyeLot } = group;
  const rollCount = countLines([group]);
  return (
    <>
      <ChipRow>
        <Chip
          fills
          trailingIcon="create-outline"
          label={
            cost
              ? t('common.pricePer.meter', { price: formatShortMoney(cost) })
              : t('purchasing.addCost')
          }
          onPress={() => sheet.open('cost')}
        />
        <Chip
          fills
          icon="color-palette-outline"
          label={dyeLot ? t('common.dyeLot', { dyeLot }) : t('stock.dyeLot')}
          onPress={() => sheet.open('dyeLot')}
        />
        <Chip
          hidesLabel
          icon="trash-outline"
          label={t('common.remove')}
          onPress={rollCount > 0 ? () => sheet.open('removal') : onRemove}
        />
      </ChipRow>
      {(sheet.name === 'cost' || sheet.name === 'dyeLot') && (
        <RollCostSheet
          group={group}
          focusedField={sheet.name}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
      {sheet.name === 'removal' && (
        <ConfirmSheet
          isDestructive
          title={t('purchasing.removeTitle')}
          message={t('purchasing.removeMessage', { count: rollCount })}
          confirmLabel={t('common.remove')}
          onConfirm={onRemove}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
