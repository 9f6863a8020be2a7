import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { FieldFrame } from '../../components/TextField';
import { usePrinterSettings, useUpdatePrinterSettings } from '../../hooks/printerSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { PrinterAddress } from '../../services/devices/printer';
import { hostSchema, portSchema } from '../../utils/networkAddress';
import { BluetoothPrinterList } from './BluetoothPrinterList';
import { PaperWidthField } from './PaperWidthField';

const CONNECTION_KINDS: PrinterAddress['kind'][] = ['bluetooth', 'network'];
const DEFAULT_ADDRESS = { host: '', port: 9100 };
const addressSchema = object({ host: hostSchema, port: portSchema });

interface PrinterSheetProps {
  onPaired?: () => void;
  onClose: () => void;
}

/** Pairs the phone with a Bluetooth or network printer. */
export function PrinterSheet({ onPaired, onClose }: PrinterSheetProps): ReactNode {
  const { t } = useTranslation();
  const current = usePrinterSettings().data?.printer;
  const updateSettings = useUpdatePrinterSettings();
  const [kind, setKind] = useState(current?.kind ?? 'bluetooth');
  const address = current?.kind === 'network' ? current : DEFAULT_ADDRESS;
  const form = useValidatedForm(addressSchema, { host: address.host, port: String(address.port) });

  const pairing = useAsyncAction(async (printer: PrinterAddress) => {
    await updateSettings({ printer });
    onClose();
    onPaired?.();
  });
  const submission = useFormSubmit(form, ({ host, port }) =>
    pairing.run({ kind: 'network', host, port: Number(port) }),
  );

  const footer = kind === 'network' && (
    <Button
      label={t('printing.confirmPrinter')}
      isLoading={pairing.isRunning}
      onPress={submission.run}
    />
  );
  return (
    <Sheet title={t('printing.choosePrinter')} footer={footer} onClose={onClose}>
      <PaperWidthField />
      <FieldFrame label={t('printing.connection')}>
        <ChipGroup
          options={CONNECTION_KINDS.map(value => ({ value, label: t(`printing.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </FieldFrame>
      <ErrorBanner error={pairing.error} />
      {kind === 'bluetooth' ? (
        <BluetoothPrinterList onPick={pairing.run} />
      ) : (
        <>
          <FormField
            form={form}
            name="host"
            next="port"
            kind="code"
            keyboardType="numbers-and-punctuation"
            label={t('printing.host')}
            hint={t('printing.hostHint')}
            placeholder="192.168.1.50"
          />
          <FormField
            form={form}
            name="port"
            kind="integer"
            label={t('printing.port')}
            onSubmitEditing={submission.run}
          />
        </>
      )}
    </Sheet>
  );
}
