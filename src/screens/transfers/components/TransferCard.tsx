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

/** A transfer's two branches, its status, and who took each step. */
export function TransferCard({ transfer }: { transfer: TransferRead }): ReactNode {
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

  const renderBranch = (label: string, branchId: string, align: 'start' | 'end'): ReactNode => (
    <Stack gap="none" fills>
      <AppText preset="label" color="textSecondary" align={align}>
        {label}
      </AppText>
      <AppText preset="section" align={align}>
        {getBranch(branchId).name}
      </AppText>
    </Stack>
  );

  return (
    <Card>
      <Row>
        <Badge {...badge} />
      </Row>
      <Row align="flex-start">
        {renderBranch(t('common.from'), transfer.fromBranch, 'start')}
        <IconTile name="arrow-forward" tone={badge.tone} size={36} />
        {renderBranch(t('common.to'), transfer.toBranch, 'end')}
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
