import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import { describeError } from '../../../services/apiErrors';
import type { VerificationRead } from '../../../services/generated';

interface VerificationBadgeProps {
  verification: UseQueryResult<VerificationRead>;
  onVerify: () => void;
}

export function VerificationBadge({ verification, onVerify }: VerificationBadgeProps): ReactNode {
  const { data, error, isFetching } = verification;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber, formatTime } = useFormatters();
  const action = { label: t('audit.verification.again'), onPress: onVerify };

  if (isFetching) {
    return (
      <RowGroup>
        <ListRow
          leading={<ActivityIndicator aria-hidden color={colors.brandText} />}
          title={t('audit.verification.running')}
          subtitle={t('audit.verification.runningHint')}
        />
      </RowGroup>
    );
  }
  if (error || !data) {
    return (
      <Banner
        title={t('audit.verification.failed')}
        message={describeError(error)}
        action={action}
      />
    );
  }
  const { fault, verifiedCount, at } = data;
  if (fault) {
    return (
      <Banner
        tone="danger"
        icon="warning-outline"
        title={t('audit.verification.tampered')}
        message={t(`audit.verification.faults.${fault}`, { number: verifiedCount + 1 })}
        action={action}
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon="shield-checkmark-outline"
      title={t('audit.verification.verified')}
      message={t('audit.verification.verifiedHint', {
        count: verifiedCount,
        total: formatNumber(verifiedCount),
        time: formatTime(at),
      })}
      action={action}
    />
  );
}
