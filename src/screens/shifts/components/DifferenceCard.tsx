import type { BigSource } from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Stack } from '../../../components/Layout';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import { radius, spacing, TONE_COLORS } from '../../../theme';
import { getCountOutcome, OUTCOME_TONES } from '../statement';

interface DifferenceCardProps {
  cashDifference: BigSource;
  message: string;
}

export function DifferenceCard({ cashDifference, message }: DifferenceCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatMoney } = useFormatters();
  const outcome = getCountOutcome(cashDifference);
  const { text, tint } = TONE_COLORS[OUTCOME_TONES[outcome]];
  return (
    <Stack accessible gap="none" style={[styles.card, { backgroundColor: colors[tint] }]}>
      <AppText preset="label" color={text} align="center">
        {t(`shifts.outcomes.${outcome}`)}
      </AppText>
      <AppText preset="amount" color={text} align="center" shrinksToFit>
        {formatMoney(cashDifference)}
      </AppText>
      <AppText color={text} align="center">
        {message}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 20, borderRadius: radius.card },
});
