import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { QueryScreen } from '../../components/QueryScreen';
import { ScannerInput } from '../../components/ScannerInput';
import { ScannerModal } from '../../components/ScannerModal';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { type Catalogue, findByCode, searchCatalogue } from '../../domain/catalogue';
import { parseSlipCode } from '../../domain/slipCodes';
import { useCatalogue } from '../../hooks/catalogue';
import { useSlipDrafts } from '../../hooks/slipDrafts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCodeLookup } from '../../hooks/useCodeLookup';
import { useFieldFocus } from '../../hooks/useFieldFocus';
import { useSheet } from '../../hooks/useSheet';
import { getApiError } from '../../services/apiErrors';
import { joinParts } from '../../utils/formatters';
import { DraftContent } from './components/DraftContent';
import { DraftFooter } from './components/DraftFooter';
import { type DraftSheetName, DraftSheets } from './components/DraftSheets';
import { EditConflictFooter } from './components/EditConflictFooter';
import { LineSheet, type LineTarget } from './components/LineSheet';
import { SearchResults } from './components/SearchResults';
import { useDraftPricing } from './useDraftPricing';
import { useDraftSubmission } from './useDraftSubmission';
import { useSlipConflict } from './useSlipConflict';

/** `code` is a barcode that was scanned on the way here. */
export function SlipBuilderScreen({
  route,
}: StaticScreenProps<{ code?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('sales.newSlip')} query={useCatalogue()}>
      {catalogue => <SlipBuilder catalogue={catalogue} initialCode={route.params?.code} />}
    </QueryScreen>
  );
}

interface SlipBuilderProps {
  catalogue: Catalogue;
  initialCode?: string;
}

function SlipBuilder({ catalogue, initialCode }: SlipBuilderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch } = useMember();
  const showToast = useShowToast();
  const lookUpCode = useCodeLookup();
  const { draft } = useSlipDrafts();
  const priceDraft = useDraftPricing(catalogue);
  const priced = useMemo(() => priceDraft(draft), [priceDraft, draft]);
  const submission = useDraftSubmission(priced);
  const conflictingSlip = useSlipConflict();
  const sheet = useSheet<DraftSheetName>();
  const [isScanning, setIsScanning] = useState(false);
  const [openedLine, setOpenedLine] = useState<{ lineId: string; target: LineTarget } | null>(null);
  const [search, setSearch] = useState('');
  const searchFocus = useFieldFocus();
  const isSearching = search.trim() !== '';
  const lineCount = priced.rows.length;

  const openLine = useCallback((target: LineTarget) => {
    Keyboard.dismiss();
    setSearch('');
    setOpenedLine({ lineId: target.line?.id ?? generateUuid(), target });
  }, []);

  async function openCode(code: string): Promise<void> {
    const slipId = parseSlipCode(code);
    if (slipId) return navigation.navigate('SlipDetail', { slipId });
    const lookup = await lookUpCode(code);
    if (lookup.match) openLine(lookup.match);
    else showToast({ tone: 'danger', message: lookup.message });
  }

  // A handheld scanner types into the search field while that has the focus.
  function submitSearch(text: string): void {
    const hasResults = searchCatalogue(catalogue, text, 1).length > 0;
    if (text === '' || (hasResults && !findByCode(catalogue, text))) return;
    setSearch('');
    void openCode(text);
  }

  const openInitialCode = useEffectEvent(openCode);
  useEffect(() => {
    if (initialCode) void openInitialCode(initialCode);
  }, [initialCode]);

  function renderFooter(): ReactNode {
    if (conflictingSlip && !submission.runningDestination) {
      return <EditConflictFooter slip={conflictingSlip} />;
    }
    return lineCount > 0 && <DraftFooter priced={priced} submission={submission} />;
  }

  const toolbar = (
    <Row gap="sm">
      <SearchField
        fills
        placeholder={t('common.searchItems')}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={event => submitSearch(event.nativeEvent.text.trim())}
        {...searchFocus.fieldProps}
      />
      <IconButton
        variant="primary"
        icon="barcode-outline"
        label={t('common.scan')}
        onPress={() => setIsScanning(true)}
      />
    </Row>
  );

  return (
    <Screen
      title={draft?.number ? t('sales.slipNumber', { number: draft.number }) : t('sales.newSlip')}
      subtitle={joinParts(
        branch.name,
        lineCount > 0 && t('common.itemCount', { count: lineCount }),
      )}
      actions={[
        draft !== null && {
          icon: 'ellipsis-horizontal',
          label: t('common.more'),
          onPress: () => sheet.open('menu'),
        },
      ]}
      toolbar={toolbar}
      footer={!isSearching && renderFooter()}
    >
      {isSearching ? (
        <SearchResults catalogue={catalogue} search={search} onPick={openLine} />
      ) : (
        <ScrollContent>
          <DraftContent
            catalogue={catalogue}
            priced={priced}
            refusedLineIds={getApiError(submission.error)?.lineIds}
            onOpenLine={openLine}
            onOpenSheet={sheet.open}
          />
        </ScrollContent>
      )}
      <ScannerInput
        isActive={!searchFocus.isFocused && !isScanning && !openedLine && !sheet.name}
        onCode={code => void openCode(code)}
      />
      {isScanning && (
        <ScannerModal onCode={code => void openCode(code)} onClose={() => setIsScanning(false)} />
      )}
      {openedLine && (
        <LineSheet
          key={openedLine.lineId}
          {...openedLine}
          catalogue={catalogue}
          onCode={code => void openCode(code)}
          onClose={() => setOpenedLine(null)}
        />
      )}
      <DraftSheets sheet={sheet} priced={priced} priceDraft={priceDraft} />
    </Screen>
  );
}
