import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { ReceiptView } from '../../components/ReceiptView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SwitchRow } from '../../components/SwitchRow';
import { FieldFrame } from '../../components/TextField';
import { useMember } from '../../context/MemberContext';
import { usePrinterSettings, useUpdatePrinterSettings } from '../../hooks/printerSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSheet } from '../../hooks/useSheet';
import type { PrinterSettings } from '../../services/printing/settings';
import { PaperWidthField } from '../shared/PaperWidthField';
import { PrinterSheet } from '../shared/PrinterSheet';
import { TestPrintButton } from './components/TestPrintButton';
import { buildTestPage } from './sampleReceipts';

export function PrinterSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('printing.printerTitle')} query={usePrinterSettings()}>
      {settings => <PrinterSettingsView {...settings} />}
    </QueryScreen>
  );
}

function PrinterSettingsView({ printer, printsAutomatically }: PrinterSettings): ReactNode {
  const { t } = useTranslation();
  const { business, branch } = useMember();
  const updateSettings = useUpdatePrinterSettings();
  const update = useAsyncAction(updateSettings);
  const sheet = useSheet<'pair' | 'forget'>();
  const openPairing = (): void => sheet.open('pair');
  return (
    <Screen
      title={t('printing.printerTitle')}
      subtitle={t('printing.thisPhone')}
      footer={printer && <TestPrintButton />}
    >
      <ScrollContent>
        {printer ? (
          <>
            <ErrorBanner error={update.error} />
            <RowGroup>
              <ListRow
                icon={printer.kind === 'bluetooth' ? 'bluetooth' : 'wifi'}
                title={
                  printer.kind === 'bluetooth' ? printer.name : `${printer.host}:${printer.port}`
                }
                subtitle={t(`printing.kinds.${printer.kind}`)}
                onPress={openPairing}
              />
              <SwitchRow
                icon="flash-outline"
                title={t('printing.printAutomatically')}
                subtitle={t('printing.printAutomaticallyHint')}
                value={printsAutomatically}
                onChange={value => update.run({ printsAutomatically: value })}
              />
              <ListRow
                icon="trash-outline"
                tone="danger"
                title={t('printing.forget')}
                trailing={null}
                onPress={() => sheet.open('forget')}
              />
            </RowGroup>
            <PaperWidthField />
            <FieldFrame label={t('printing.preview')}>
              <ReceiptView receipt={buildTestPage(business, branch)} />
            </FieldFrame>
          </>
        ) : (
          <EmptyState
            icon="print-outline"
            title={t('printing.noPrinter')}
            message={t('printing.noPrinterHint')}
            actions={[{ label: t('printing.choosePrinter'), onPress: openPairing }]}
          />
        )}
      </ScrollContent>
      {sheet.name === 'pair' && <PrinterSheet onClose={sheet.close} />}
      {sheet.name === 'forget' && (
        <ConfirmSheet
          isDestructive
          title={t('printing.forgetTitle')}
          message={t('printing.forgetHint')}
          confirmLabel={t('printing.forget')}
          onConfirm={() => updateSettings({ printer: null })}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
