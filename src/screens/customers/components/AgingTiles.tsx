import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Layout';
import { createThemedStyles, useAppTheme } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import type { AgingRead } from '../../../services/generated';
import { radius, spacing, type Tone, TONE_COLORS } from '../../../theme';
import { isPositive } from '../../../utils/decimal';
import { AGING_BUCKETS, type AgingBucket } from '../agingBuckets';

/** The tones of the first buckets. All later ones are `danger`. */
const LEADING_TONES: Tone[] = ['success', 'warning'];

export function AgingTiles({ aging }: { aging: AgingRead }): ReactNode {
  const styles = useStyles();
  // The day buckets wrap in pairs, so that long amounts leave no tile alone on a line.
  return (
    <Stack gap="sm">
      {aging.basis === 'due_date' && <AgingTile aging={aging} bucket="notYetDue" />}
      <Row gap="sm" wraps>
        <Row gap="sm" style={styles.pair}>
          <AgingTile aging={aging} bucket="days0To30" />
          <AgingTile aging={aging} bucket="days31To60" />
        </Row>
        <Row gap="sm" style={styles.pair}>
          <AgingTile aging={aging} bucket="days61To90" />
          <AgingTile aging={aging} bucket="daysOver90" />
        </Row>
      </Row>
    </Stack>
  );
}

function AgingTile({ aging, bucket }: { aging: AgingRead; bucket: AgingBucket }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const label = t(`customers.aging.buckets.${bucket}`);
  const amountText = useFormatters().formatShortAmount(aging[bucket]);
  const tone = LEADING_TONES[AGING_BUCKETS[aging.basis].indexOf(bucket)] ?? 'danger';
  const toneColors = isPositive(aging[bucket]) ? TONE_COLORS[tone] : undefined;
  const tint = toneColors && colors[toneColors.tint];
  return (
    <Stack
      accessible
      role="group"
      aria-label={t('customers.aging.bucketAmount', { bucket: label, amount: amountText })}
      gap="none"
      style={[styles.tile, toneColors && { backgroundColor: tint, borderColor: tint }]}
    >
      <AppText preset="badge" color={toneColors?.text ?? 'textSecondary'}>
        {label}
      </AppText>
      <AppText preset="rowTitle" color={toneColors?.text} shrinksToFit>
        {amountText}
      </AppText>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pair: { flexGrow: 1, flexShrink: 1 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
}));
