import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatters } from '../../context/MemberContext';

interface ProgressCardProps {
  title: string;
  completedCount: number;
  totalCount: number;
  hint?: string;
}

export function ProgressCard({
  title,
  completedCount,
  totalCount,
  hint,
}: ProgressCardProps): ReactNode {
  const { formatPercent } = useFormatters();
  const fraction = completedCount / Math.max(totalCount, 1);
  const percent = Math.floor((100 * completedCount) / Math.max(totalCount, 1));
  return (
    <Card gap="sm">
      <Row justify="space-between">
        <AppText preset="metric" shrinksToFit>
          {title}
        </AppText>
        {percent > 0 && (
          <Badge tone={percent === 100 ? 'success' : 'brand'} label={formatPercent(percent)} />
        )}
      </Row>
      <ProgressBar label={title} fraction={fraction} />
      {hint ? (
        <AppText preset="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Card>
  );
}
