import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BadgeProps } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Swatch } from '../../../components/Swatch';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import type { LineDiscount } from '../../../domain/pricing';
import type { SlipLineRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { useDiscountLabel } from '../useDiscountLabel';

type LineFields =
  | 'productName'
  | 'color'
  | 'swatchColor'
  | 'size'
  | 'unit'
  | 'rollNo'
  | 'qty'
  | 'unitPrice'
  | 'lineTotal';

interface LineRowProps {
  line: Pick<SlipLineRead, LineFields> & LineDiscount;
  /** Highlights a line that the stock no longer covers. */
  isShort?: boolean;
  /** Shown unless the line is short or discounted. */
  badge?: BadgeProps;
  note?: string | false;
  onPress?: () => void;
}

/** A line of a draft or of a stored slip. */
export function LineRow({ line, isShort = false, badge, note, onPress }: LineRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatAmount, formatMeters, formatNumber, formatShortAmount } = useFormatters();
  const discountLabel = useDiscountLabel(line);
  const qty = line.unit === 'meter' ? formatMeters(line.qty) : formatNumber(line.qty);
  const details = joinParts(`${qty} × ${formatShortAmount(line.unitPrice)}`, line.rollNo);

  function getBadge(): BadgeProps | undefined {
    if (isShort) return { tone: 'danger', label: t('errors.stock_changed') };
    return discountLabel ? { tone: 'success', label: discountLabel } : badge;
  }

  return (
    <View style={isShort && { backgroundColor: colors.dangerTint }}>
      <ListRow
        leading={<Swatch item={line} />}
        title={getItemName(line)}
        subtitle={note ? `${details}\n${note}` : details}
        value={formatAmount(line.lineTotal)}
        badge={getBadge()}
        onPress={onPress}
      />
    </View>
  );
}
