import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';

interface AmountCardProps {
  label: string;
  amount: string;
  caption?: string;
  badge?: BadgeProps | false;
  children?: ReactNode;
}

/** The figure that heads a screen. */
export function AmountCard({
  label,
  amount,
  caption,
  badge,
  children,
}: AmountCardProps): ReactNode {
  return (
    <Card gap="xs">
      <Row gap="xs" justify="space-between" wraps>
        <AppText preset="label" color="textSecondary">
          {label}
        </AppText>
        {badge && <Badge {...badge} />}
      </Row>
      <AppText preset="amount" shrinksToFit>
        {amount}
      </AppText>
      {caption ? (
        <AppText preset="caption" color="textSecondary">
          {caption}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}
