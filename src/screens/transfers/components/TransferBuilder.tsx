import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '../../../components/ConfirmSheet';
import { Screen } from '../../../components/Screen';
import { PickerField } from '../../../components/TextField';
import { useMember } from '../../../context/MemberContext';
import type { CodeMatch } from '../../../domain/catalogue';
import type { StockTarget } from '../../../domain/stockTargets';
import { useCatalogue } from '../../../hooks/catalogue';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { CatalogueItem, TransferRead } from '../../../services/generated';
import { BatchScanner } from '../../shared/BatchScanner';
import { ItemPickerSheet } from '../../shared/ItemPickerSheet';
import { RollPickerSheet } from '../../shared/RollPickerSheet';
import { ScanOrFindButtons } from '../../shared/ScanOrFindButtons';
import { useAddCode } from '../useAddCode';
import { useRequireStatus } from '../useRequireStatus';
import { useTransferDraft } from '../useTransferDraft';
import { BuilderFooter } from './BuilderFooter';
import { DestinationSheet, DraftQtySheet, NoteSheet } from './BuilderSheets';
import { DraftLineList } from './DraftLineList';

type OpenSheet =
  | { name: 'items' | 'destination' | 'note' | 'discard' }
  | { name: 'rolls'; item: CatalogueItem }
  | { name: 'qty'; target: StockTarget };

interface TransferBuilderProps {
  fromBranch: string;
  /** The stored draft to edit. */
  transfer?: TransferRead;
  initialCode?: string;
}

export function TransferBuilder({
  fromBranch,
  transfer,
  initialCode,
}: TransferBuilderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const catalogue = useCatalogue(fromBranch);
  const draft = useTransferDraft(fromBranch, transfer);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeSheet = (): void => setSheet(null);
  const askQty = (target: StockTarget): void => setSheet({ name: 'qty', target });
  const askDestination = (): void => setSheet({ name: 'destination' });
  const addCode = useAddCode(fromBranch, draft, openItem);

  useRequireStatus(transfer, 'draft');

  const addInitialCode = useEffectEvent(addCode);
  useEffect(() => {
    if (initialCode) void addInitialCode(initialCode);
  }, [initialCode]);

  function openItem(item: CatalogueItem): void {
    if (item.rolls.length > 0) setSheet({ name: 'rolls', item });
    else askQty({ item });
  }

  function toggleRoll(match: CodeMatch): void {
    if (!match.roll) askQty(match);
    else if (draft.findLine(match)) draft.removeLine(match);
    else draft.saveLine(match, match.roll.remainingMeters);
  }

  function discardDraft(): void {
    draft.clear();
    navigation.goBack();
  }

  function renderSheet(): ReactNode {
    switch (sheet?.name) {
      case 'items':
        return <ItemPickerSheet branchId={fromBranch} onPick={openItem} onClose={closeSheet} />;
      case 'rolls':
        return (
          <RollPickerSheet
            item={sheet.item}
            isSelected={target => draft.findLine(target) !== undefined}
            onPick={toggleRoll}
            onClose={closeSheet}
          />
        );
      case 'qty':
        return (
          catalogue.data && (
            <DraftQtySheet
              catalogue={catalogue.data}
              draft={draft}
              target={sheet.target}
              onClose={closeSheet}
            />
          )
        );
      case 'destination':
        return <DestinationSheet draft={draft} onClose={closeSheet} />;
      case 'note':
        return <NoteSheet draft={draft} onClose={closeSheet} />;
      case 'discard':
        return <DiscardSheet onConfirm={discardDraft} onClose={closeSheet} />;
      default:
        return null;
    }
  }

  const header = (
    <>
      <PickerField
        label={t('transfers.sendTo')}
        icon="storefront-outline"
        placeholder={t('transfers.chooseBranch')}
        text={draft.toBranch && getBranch(draft.toBranch).name}
        onPress={askDestination}
      />
      <ScanOrFindButtons
        onScan={() => setIsCameraOpen(true)}
        onFind={() => setSheet({ name: 'items' })}
      />
    </>
  );

  return (
    <Screen
      title={transfer ? t('transfers.number', { number: transfer.number }) : t('transfers.new')}
      subtitle={t('transfers.otherBranch.incoming', { branch: getBranch(fromBranch).name })}
      actions={[
        draft.hasChanges && {
          icon: 'trash-outline',
          label: t('common.discard'),
          onPress: () => setSheet({ name: 'discard' }),
        },
      ]}
      footer={
        draft.lines.length > 0 && (
          <BuilderFooter
            fromBranch={fromBranch}
            transferId={transfer?.id}
            draft={draft}
            onAskDestination={askDestination}
          />
        )
      }
    >
      <DraftLineList
        query={catalogue}
        draft={draft}
        header={header}
        onEditQty={askQty}
        onEditNote={() => setSheet({ name: 'note' })}
      />
      <BatchScanner
        isCameraOpen={isCameraOpen}
        sheet={renderSheet()}
        onCode={addCode}
        onCloseCamera={() => setIsCameraOpen(false)}
      />
    </Screen>
  );
}
