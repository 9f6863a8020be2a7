import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../context/MemberContext';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { sumDecimals } from '../utils/decimal';
import { AppText } from './AppText';
import { Card } from './Card';
import { FigureRow } from './FigureRow';
import { ProgressBar } from './ProgressBar';
import { Touchable } from './Touchable';

export interface BreakdownPart {
  label: string;
  caption?: string;
  amount: string;
  onPress: () => void;
}

interface BreakdownCardProps {
  /** Heads the card with the sum of the parts. */
  totalLabel?: string;
  parts: BreakdownPart[];
}

/** Amounts of money as bars, each in proportion to the largest. */
export function BreakdownCard({ totalLabel, parts }: BreakdownCardProps): ReactNode {
  const { formatShortAmount, formatShortMoney } = useFormatters();
  const maxAmount = Math.max(...parts.map(part => Number(part.amount)));
  return (
    <Card gap="none" style={!totalLabel && styles.barsOnly}>
      {totalLabel ? (
        <>
          <AppText preset="label" color="textSecondary">
            {totalLabel}
          </AppText>
          <AppText preset="amount" shrinksToFit style={styles.total}>
            {formatShortMoney(sumDecimals(parts.map(part => part.amount)))}
          </AppText>
        </>
      ) : null}
      {parts.map(({ label, caption, amount, onPress }, index) => (
        <Touchable
          key={index}
          label={[label, formatShortMoney(amount), caption].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={styles.part}
        >
          <FigureRow figure={<AppText preset="rowTitle">{formatShortAmount(amount)}</AppText>}>
            <AppText>{label}</AppText>
          </FigureRow>
          <ProgressBar label={label} fraction={maxAmount > 0 ? Number(amount) / maxAmount : 0} />
          {caption ? (
            <AppText preset="caption" color="textSecondary">
              {caption}
            </AppText>
          ) : null}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  barsOnly: { paddingVertical: spacing.sm },
  total: { marginBottom: spacing.sm },
  part: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs, paddingVertical: spacing.sm },
});
