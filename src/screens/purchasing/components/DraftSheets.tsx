import type { ReactNode } from 'react';

import { DiscardSheet } from '../../../components/ConfirmSheet';
import { ScannerModal } from '../../../components/ScannerModal';
import { ItemPickerSheet } from '../../shared/ItemPickerSheet';
import { countLines, type DraftGroup, MAX_LINE_COUNT, upsertGroup } from '../purchaseDraft';
import type { DraftSheetState } from '../useDraftSheet';
import type { DraftState } from '../usePurchaseDraft';
import { GroupQtySheet, RollLengthSheet } from './GroupSheets';
import { RollPadSheet } from './RollPadSheet';
import { SupplierPickerSheet } from './SupplierPickerSheet';

interface DraftSheetsProps {
  state: DraftState;
  sheet: DraftSheetState;
  branchId: string;
}

export function DraftSheets({ state, sheet, branchId }: DraftSheetsProps): ReactNode {
  const { groups } = state.draft;
  const { current, close } = sheet;
  const saveGroup = (group: DraftGroup): void =>
    state.update({ groups: upsertGroup(groups, group) });

  function removeGroup({ key }: DraftGroup): void {
    state.update({ groups: groups.filter(group => group.key !== key) });
    close();
  }

  function renderGroupSheet(group: DraftGroup): ReactNode {
    const props = {
      group,
      onChange: saveGroup,
      onRemove: () => removeGroup(group),
      onClose: close,
    };
    if (!group.hasRolls) return <GroupQtySheet {...props} />;
    return <RollPadSheet {...props} freeLineCount={MAX_LINE_COUNT - countLines(groups)} />;
  }

  if (!current) return null;
  switch (current.name) {
    case 'supplier':
      return (
        <SupplierPickerSheet
          onClose={close}
          onPick={supplier => {
            state.update({ supplier });
            if (groups.length === 0) sheet.open({ name: 'item' });
          }}
        />
      );
    case 'item':
      return (
        <ItemPickerSheet hidesPrice branchId={branchId} onPick={sheet.openItem} onClose={close} />
      );
    case 'camera':
      return <ScannerModal onCode={sheet.openCode} onClose={close} />;
    case 'discard':
      return <DiscardSheet onConfirm={state.reset} onClose={close} />;
    case 'group':
      // A new group joins the draft with its first change.
      return renderGroupSheet(groups.find(({ key }) => key === current.group.key) ?? current.group);
    case 'entry':
      return (
        <RollLengthSheet
          group={current.group}
          index={current.index}
          onChange={saveGroup}
          onClose={close}
        />
      );
  }
}
