import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Layout';
import { createThemedStyles, useAppTheme } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import type { AgingRead } from '../../../services/generated';
import { radius, spacing, type Tone, TONE_COLORS } from '../../../theme';
import { isPositive } from '../../../utils/decimal';
import { AGING_BUCKETS } from '../agingBuckets';

/** The tones of the first buckets. All later ones are `danger`. */
const LEADING_TONES: Tone[] = ['success', 'warning'];

export function AgingTiles({ aging }: { aging: AgingRead }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="stretch" wraps>
      {AGING_BUCKETS[aging.basis].map((bucket, index) => (
        <AgingTile
          key={bucket}
          label={t(`customers.aging.buckets.${bucket}`)}
          amount={aging[bucket]}
          tone={LEADING_TONES[index] ?? 'danger'}
          isFullWidth={bucket === 'notYetDue'}
        />
      ))}
    </Row>
  );
}

interface AgingTileProps {
  label: string;
  amount: string;
  tone: Tone;
  isFullWidth: boolean;
}

function AgingTile({ label, amount, tone, isFullWidth }: AgingTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const amountText = useFormatters().formatShortAmount(amount);
  const toneColors = isPositive(amount) ? TONE_COLORS[tone] : undefined;
  const tint = toneColors && colors[toneColors.tint];
  return (
    <Stack
      accessible
      role="group"
      aria-label={t('customers.aging.bucketAmount', { bucket: label, amount: amountText })}
      gap="none"
      style={[
        styles.tile,
        isFullWidth && styles.fullWidth,
        toneColors && { backgroundColor: tint, borderColor: tint },
      ]}
    >
      <AppText preset="badge" color={toneColors?.text ?? 'textSecondary'}>
        {label}
      </AppText>
      <AppText preset="rowTitle" color={toneColors?.text}>
        {amountText}
      </AppText>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A tile is as wide as its amount needs, so long amounts move to a second line uncut.
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  fullWidth: { width: '100%' },
}));
