import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../../components/SectionTitle';
import { ScanOrFindButtons } from '../../shared/ScanOrFindButtons';
import type { DraftGroup } from '../purchaseDraft';
import type { DraftSheetState } from '../useDraftSheet';
import { useQtySummary } from '../useQtySummary';
import { GroupCard } from './GroupCard';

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
      <ScanOrFindButtons
        onScan={() => sheet.open({ name: 'camera' })}
        onFind={() => sheet.open({ name: 'item' })}
      />
    </>
  );
}
