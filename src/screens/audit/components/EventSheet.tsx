import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { ValueRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../context/MemberContext';
import type { AuditEventRead } from '../../../services/generated';
import { describeEvent } from '../describeEvent';
import { FIELD_NAMES } from '../payloadFields';
import { useOpenRecord } from '../useOpenRecord';

interface EventSheetProps {
  event: AuditEventRead;
  isFirstInvalid: boolean;
  onClose: () => void;
}

export function EventSheet({ event, isFirstInvalid, onClose }: EventSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openRecord = useOpenRecord(event);
  const { sentence, changes, details } = describeEvent(event, t, formatters);
  const detailRows = FIELD_NAMES.flatMap(name =>
    details[name]
      ? [<ValueRow key={name} label={t(`audit.fields.${name}`)} value={details[name]} />]
      : [],
  );
  return (
    <Sheet
      title={t('audit.entry', { number: event.sequence })}
      subtitle={formatters.formatFullDateTime(event.at)}
      footer={
        openRecord && (
          <Button
            variant="secondary"
            label={t('audit.openRecord')}
            onPress={() => {
              onClose();
              openRecord();
            }}
          />
        )
      }
      onClose={onClose}
    >
      {isFirstInvalid && (
        <Banner
          tone="danger"
          icon="warning-outline"
          title={t('audit.verification.firstInvalid')}
          message={t('audit.verification.firstInvalidHint')}
        />
      )}
      <AppText preset="rowTitle">{sentence}</AppText>
      {changes.length > 0 && (
        <Card gap="sm">
          <AppText preset="label" color="textSecondary">
            {t('audit.changes')}
          </AppText>
          {changes.map(change => (
            <AppText key={change}>{change}</AppText>
          ))}
        </Card>
      )}
      {detailRows.length > 0 && <RowGroup>{detailRows}</RowGroup>}
    </Sheet>
  );
}
