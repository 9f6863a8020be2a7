import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Swatch } from '../../../components/Swatch';
import { useFormatters } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import { computeReturnableQty } from '../../../domain/reversals';
import type { ReturnLine, ReversalPreview, SlipLineRead } from '../../../services/generated';
import { isPositive } from '../../../utils/decimal';
import { joinParts } from '../../../utils/formatters';
import { ReturnLineSheet } from './ReturnLineSheet';

interface ReturnLinePickerProps {
  slipLines: SlipLineRead[];
  preview: ReversalPreview | undefined;
  value: ReturnLine[];
  onChange: (value: ReturnLine[]) => void;
}

export function ReturnLinePicker(props: ReturnLinePickerProps): ReactNode {
  const { slipLines, preview, value, onChange } = props;
  const { t } = useTranslation();
  const { formatAmount, formatQty } = useFormatters();
  const [editedLine, setEditedLine] = useState<SlipLineRead | null>(null);

  const findSelected = (line: SlipLineRead): ReturnLine | undefined =>
    value.find(({ lineId }) => lineId === line.id);

  const describeSale = ({ qty, returnedQty, unit }: SlipLineRead): string =>
    joinParts(
      t('returns.qtySold', { qty: formatQty(qty, unit) }),
      isPositive(returnedQty) && t('sales.qtyReturned', { qty: formatQty(returnedQty, unit) }),
    );

  function selectAllLines(): void {
    const lines = slipLines.map(line => ({
      ...findSelected(line),
      lineId: line.id,
      qty: computeReturnableQty(line).toFixed(),
    }));
    onChange(lines.filter(({ qty }) => isPositive(qty)));
  }

  function buildSelectionProps(line: SlipLineRead): Partial<ListRowProps> {
    const selected = findSelected(line);
    const onPress = (): void => setEditedLine(line);
    if (!selected) {
      return computeReturnableQty(line).gt(0)
        ? { onPress, trailing: <Icon name="add-circle-outline" size={26} color="brandText" /> }
        : { badge: { tone: 'neutral', label: t('returns.fullyReturned') } };
    }
    const total = preview?.lines.find(({ lineId }) => lineId === line.id)?.total;
    const qty = formatQty(selected.qty, line.unit);
    return {
      onPress,
      value: total && formatAmount(total),
      badge: selected.damaged
        ? { tone: 'danger', label: t('returns.qtyDamaged', { qty }) }
        : { label: t('returns.qtyBack', { qty }) },
      trailing: null,
    };
  }

  return (
    <>
      <SectionTitle
        title={t('returns.chooseLines')}
        action={{ label: t('returns.returnAll'), onPress: selectAllLines }}
      />
      <RowGroup>
        {slipLines.map(line => (
          <ListRow
            key={line.id}
            leading={<Swatch item={line} />}
            title={getItemName(line)}
            subtitle={describeSale(line)}
            {...buildSelectionProps(line)}
          />
        ))}
      </RowGroup>
      {editedLine && (
        <ReturnLineSheet
          line={editedLine}
          subtitle={describeSale(editedLine)}
          value={findSelected(editedLine)}
          onChange={changed =>
            onChange(value.filter(({ lineId }) => lineId !== editedLine.id).concat(changed ?? []))
          }
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}
