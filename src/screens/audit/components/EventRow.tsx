import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '../../../components/ActivityRow';
import { useFormatters, useMember } from '../../../context/MemberContext';
import type { AuditEventRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { describeEvent } from '../describeEvent';
import { EXCEPTION_ACTIONS, getEntityIcon } from '../eventKinds';

interface EventRowProps {
  event: AuditEventRead;
  isFirstInvalid: boolean;
  onOpen: (event: AuditEventRead) => void;
}

export function EventRow({ event, isFirstInvalid, onOpen }: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const { hasSeveralBranches } = useMember();
  const formatters = useFormatters();
  const { sentence, changes, details } = describeEvent(event, t, formatters);
  const tone = EXCEPTION_ACTIONS.includes(event.action) ? 'warning' : 'brand';
  return (
    <ActivityRow
      icon={getEntityIcon(event.entity)}
      tone={isFirstInvalid ? 'danger' : tone}
      badge={isFirstInvalid && { tone: 'danger', label: t('audit.verification.firstInvalid') }}
      title={sentence}
      lines={[...changes, details.reason]}
      caption={joinParts(
        formatters.formatDateTime(event.at),
        hasSeveralBranches && details.branchName,
        details.approverName && t('reports.approvedBy', { name: details.approverName }),
      )}
      onPress={() => onOpen(event)}
    />
  );
}
