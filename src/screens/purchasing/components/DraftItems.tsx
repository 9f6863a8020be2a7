import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { SectionTitle } from '../../../components/SectionTitle';
import type { DraftGroup } from '../purchaseDraft';
import type { DraftSheetState } from '../useDraftSheet';
import { GroupCard, useQtySummary } from './GroupCard';

interface DraftItemsProps {
  groups: DraftGroup[];
  sheet: DraftSheetState;
}

export function DraftItems({ groups, sheet }: DraftItemsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={useQtySummary(groups) || t('purchasing.items')} />
      {groups.map(group => (
        <GroupCard
          key={group.key}
          group={group}
          onPress={() => sheet.open({ name: 'group', group })}
          onEntryPress={(_entry, index) => sheet.open({ name: 'entry', group, index })}
        />
      ))}
      <Row gap="sm">
        <Button
          fills
          variant="secondary"
          icon="add"
          label={t('purchasing.addItem')}
          onPress={() => sheet.open({ name: 'item' })}
        />
        <Button
          fills
          variant="secondary"
          icon="barcode-outline"
          label={t('common.scan')}
          onPress={() => sheet.open({ name: 'camera' })}
        />
      </Row>
    </>
  );
}
