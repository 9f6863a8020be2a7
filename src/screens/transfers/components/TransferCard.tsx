import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { useFormatters } from '../../../context/MemberContext';
import { listUnitQuantities } from '../../../domain/stockTargets';
import type { TransferRead } from '../../../services/generated';
import { useBranchNames } from '../useBranchNames';
import { useStatusBadge } from '../useStatusBadge';

/** A transfer's two branches, its status, and who took each step. */
export function TransferCard({ transfer }: { transfer: TransferRead }): ReactNode {
  const { t } = useTranslation();
  const branchNames = useBranchNames(transfer);
  const { formatDateTime, formatQtyTotals } = useFormatters();
  const badge = useStatusBadge(transfer);
  const closingStep = transfer.status === 'cancelled' ? 'cancelled' : 'received';
  const steps = [
    { step: 'created', name: transfer.createdByName, at: transfer.createdAt },
    { step: 'sent', name: transfer.sentByName, at: transfer.sentAt },
    { step: closingStep, name: transfer.closedByName, at: transfer.closedAt },
  ] as const;

  const renderBranch = (label: string, name: string): ReactNode => (
    <Stack gap="none" fills>
      <AppText preset="label" color="textSecondary">
        {label}
      </AppText>
      <AppText preset="section">{name}</AppText>
    </Stack>
  );

  return (
    <Card>
      <Row justify="space-between" gap="sm" wraps>
        <AppText preset="metric">{formatQtyTotals(listUnitQuantities(transfer.lines))}</AppText>
        <Badge {...badge} />
      </Row>
      <Row>
        <IconTile name="storefront-outline" tone="neutral" />
        {renderBranch(t('transfers.fromBranch'), branchNames.from)}
      </Row>
      <Row>
        <IconTile name="arrow-forward" tone={badge.tone} />
        {renderBranch(t('transfers.toBranch'), branchNames.to)}
      </Row>
      {transfer.note !== '' && (
        <Row>
          <IconTile name="document-text-outline" tone="neutral" />
          <Stack gap="none" fills>
            <AppText preset="label" color="textSecondary">
              {t('common.note')}
            </AppText>
            <AppText>{transfer.note}</AppText>
          </Stack>
        </Row>
      )}
      <Stack gap="sm">
        {steps.map(
          ({ step, name, at }) =>
            at && (
              <Row key={step} gap="xs" justify="space-between" wraps>
                <AppText preset="caption" color="textSecondary">
                  {t(`transfers.steps.${step}`, { name })}
                </AppText>
                <AppText preset="caption" color="textSecondary">
                  {formatDateTime(at)}
                </AppText>
              </Row>
            ),
        )}
      </Stack>
    </Card>
  );
}
