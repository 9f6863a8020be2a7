import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../context/MemberContext';
import type { ExpenseCategory, ExpenseSummaryRead } from '../../../services/generated';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';

interface ExpenseSummaryCardProps {
  summary: ExpenseSummaryRead;
  onSelect: (category: ExpenseCategory) => void;
}

/** The period's total, and each category's share of it. */
export function ExpenseSummaryCard({ summary, onSelect }: ExpenseSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortAmount, formatShortMoney } = useFormatters();
  return (
    <Card gap="none">
      <AppText preset="label" color="textSecondary">
        {t('expenses.spent')}
      </AppText>
      <AppText preset="amount" shrinksToFit>
        {formatShortMoney(summary.total)}
      </AppText>
      {summary.categories.map(({ category, amount }) => {
        const name = t(`expenses.categories.${category}`);
        return (
          <Touchable
            key={category}
            label={`${name}, ${formatShortMoney(amount)}`}
            onPress={() => onSelect(category)}
            style={styles.category}
          >
            <Row justify="space-between">
              <AppText>{name}</AppText>
              <AppText preset="rowTitle">{formatShortAmount(amount)}</AppText>
            </Row>
            <ProgressBar label={name} fraction={Number(amount) / Number(summary.total)} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  category: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.xs },
});
