import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { CardList } from '../../components/CardList';
import { ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryScreen';
import { ReceiptView } from '../../components/ReceiptView';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useMember } from '../../context/MemberContext';
import type { Toast } from '../../context/ToastContext';
import type { Symbology } from '../../domain/barcodes';
import { getItemName } from '../../domain/items';
import { buildLabels, type LabelEntry, listLabelEntries } from '../../domain/labels';
import { getTargetId } from '../../domain/stockTargets';
import { useCatalogue } from '../../hooks/catalogue';
import { useCodeLookup } from '../../hooks/useCodeLookup';
import { useSheet } from '../../hooks/useSheet';
import type { CatalogueItem } from '../../services/generated';
import { BatchScanner } from '../shared/BatchScanner';
import { ItemPickerSheet } from '../shared/ItemPickerSheet';
import { CopiesSheet } from './components/CopiesSheet';
import { LabelActions } from './components/LabelActions';
import { LabelKindSheet } from './components/LabelKindSheet';
import { LabelRow } from './components/LabelRow';
import { useCopyCounts } from './useCopyCounts';

const SYMBOLOGIES: Symbology[] = ['code128', 'qr'];

type LabelsParams = {
  rollIds?: string[];
  /** An id that is listed several times gets as many price tags. */
  variantIds?: string[];
  /** The branch that holds the rolls and sets the prices; by default the current one. */
  branchId?: string;
};

export function LabelsScreen({ route }: StaticScreenProps<LabelsParams | undefined>): ReactNode {
  const { t } = useTranslation();
  const { business, branch, getBranch } = useMember();
  const { rollIds = [], variantIds = [], branchId = branch.id } = route.params ?? {};
  const catalogue = useCatalogue(branchId);
  const lookUpCode = useCodeLookup(branchId);
  const { copyCounts, addCopies, setCopyCount } = useCopyCounts([...rollIds, ...variantIds]);
  const [symbology, setSymbology] = useState<Symbology>('code128');
  const [editedEntry, setEditedEntry] = useState<LabelEntry | null>(null);
  const [rolledItem, setRolledItem] = useState<CatalogueItem | null>(null);
  const sheet = useSheet<'picker' | 'camera' | 'printer'>();

  const entries = useMemo(
    () => (catalogue.data ? listLabelEntries(catalogue.data, copyCounts) : []),
    [catalogue.data, copyCounts],
  );
  const missingCount = Object.keys(copyCounts).length - entries.length;
  // Rolls that were received a moment ago arrive with the sync that is under way.
  const isLoading =
    !catalogue.data || (missingCount > 0 && catalogue.isFetching && !catalogue.isFetchedAfterMount);
  const options = { business, language: getBranch(branchId).receiptLanguage, symbology };
  const [previewLabel] = buildLabels(entries.slice(0, 1), options);

  async function addCode(code: string): Promise<Toast> {
    const lookup = await lookUpCode(code);
    if (!lookup.match) return { tone: 'danger', message: lookup.message };
    addCopies([getTargetId(lookup.match)]);
    const { item, roll } = lookup.match;
    const name = roll ? t('common.roll', { rollNo: roll.rollNo }) : getItemName(item);
    return { message: t('labels.added', { name }) };
  }

  function addItem(item: CatalogueItem): void {
    if (item.rolls.length > 0) setRolledItem(item);
    else addCopies([item.variantId]);
  }

  function renderSheet(): ReactNode {
    if (editedEntry) {
      return (
        <CopiesSheet
          entry={editedEntry}
          onChange={copyCount => setCopyCount(editedEntry.id, copyCount)}
          onClose={() => setEditedEntry(null)}
        />
      );
    }
    if (rolledItem) {
      return (
        <LabelKindSheet item={rolledItem} onPick={addCopies} onClose={() => setRolledItem(null)} />
      );
    }
    if (sheet.name !== 'picker') return null;
    return <ItemPickerSheet branchId={branchId} onPick={addItem} onClose={sheet.close} />;
  }

  const addAction = { label: t('labels.addItem'), onPress: () => sheet.open('picker') };
  const header = (
    <>
      {missingCount > 0 && (
        <Banner
          title={t('labels.missing', { count: missingCount })}
          message={t('labels.missingHint')}
        />
      )}
      {previewLabel && (
        <>
          <ChipGroup
            options={SYMBOLOGIES.map(value => ({ value, label: t(`labels.symbologies.${value}`) }))}
            value={symbology}
            onChange={setSymbology}
          />
          <ReceiptView receipt={previewLabel} />
          <SectionTitle title={t('labels.toPrint')} action={addAction} />
        </>
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="pricetags-outline"
      title={t('labels.empty')}
      message={t('labels.emptyHint')}
      actions={[{ ...addAction, icon: 'add' }]}
    />
  );
  return (
    <Screen
      title={t('labels.title')}
      subtitle={getBranch(branchId).name}
      query={catalogue}
      actions={[
        { icon: 'barcode-outline', label: t('common.scan'), onPress: () => sheet.open('camera') },
      ]}
      footer={
        !isLoading &&
        previewLabel && (
          <LabelActions
            entries={entries}
            options={options}
            onSheetToggle={isOpen => (isOpen ? sheet.open('printer') : sheet.close())}
          />
        )
      }
    >
      <CardList
        items={isLoading ? [] : entries}
        getKey={entry => entry.id}
        renderItem={entry => <LabelRow entry={entry} onPress={() => setEditedEntry(entry)} />}
        header={!isLoading && header}
        empty={isLoading ? <QueryFallback query={catalogue} /> : emptyState}
      />
      <BatchScanner
        isCameraOpen={sheet.name === 'camera'}
        isPaused={sheet.name === 'printer'}
        sheet={renderSheet()}
        onCode={addCode}
        onCloseCamera={sheet.close}
      />
    </Screen>
  );
}
