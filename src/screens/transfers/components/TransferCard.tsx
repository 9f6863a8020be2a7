import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { useFormatters, useMember } from '../../../context/MemberContext';
import type { TransferRead } from '../../../services/generated';
import { useStatusBadge } from '../useStatusBadge';

interface TransferCardProps {
  transfer: TransferRead;
  /** The formatted meters and pieces of its lines. */
  totals: string;
}

/** A transfer's two branches, its status, and who took each step. */
export function TransferCard({ transfer, totals }: TransferCardProps): ReactNode {
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const { formatDateTime } = useFormatters();
  const badge = useStatusBadge(transfer);
  const closingStep = transfer.status === 'cancelled' ? 'cancelled' : 'received';
  const steps = [
    { step: 'created', name: transfer.createdByName, at: transfer.createdAt },
    { step: 'sent', name: transfer.sentByName, at: transfer.sentAt },
    { step: closingStep, name: transfer.closedByName, at: transfer.closedAt },
  ] as const;

  const renderBranch = (label: string, branchId: string): ReactNode => (
    <Stack gap="none" fills>
      <AppText preset="label" color="textSecondary">
        {label}
      </AppText>
      <AppText preset="section">{getBranch(branchId).name}</AppText>
    </Stack>
  );

  return (
    <Card>
      <Row justify="space-between" gap="sm" wraps>
        <AppText preset="metric">{totals}</AppText>
        <Badge {...badge} />
      </Row>
      <Row>
        <IconTile name="storefront-outline" tone="neutral" />
        {renderBranch(t('common.from'), transfer.fromBranch)}
      </Row>
      <Row>
        <IconTile name="arrow-forward" tone={badge.tone} />
        {renderBranch(t('common.to'), transfer.toBranch)}
      </Row>
      <Stack gap="xs">
        {steps.map(
          ({ step, name, at }) =>
            at && (
              <Row key={step} justify="space-between">
                <AppText preset="caption" color="textSecondary">
                  {t(`transfers.steps.${step}`, { name })}
                </AppText>
                <AppText preset="caption" color="textSecondary" align="end">
                  {formatDateTime(at)}
                </AppText>
              </Row>
            ),
        )}
      </Stack>
      {transfer.note !== '' && <AppText>{transfer.note}</AppText>}
    </Card>
  );
}
