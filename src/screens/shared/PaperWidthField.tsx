import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/Chip';
import { FieldFrame } from '../../components/TextField';
import { usePrinterSettings, useUpdatePrinterSettings } from '../../hooks/printerSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeError } from '../../services/apiErrors';
import { DEFAULT_PRINTER_SETTINGS, type PaperWidth } from '../../services/printing/settings';

const PAPER_WIDTHS: PaperWidth[] = [58, 80];

/** Shows the phone's paper width, and saves a change at once. */
export function PaperWidthField(): ReactNode {
  const { t } = useTranslation();
  const settings = usePrinterSettings().data ?? DEFAULT_PRINTER_SETTINGS;
  const update = useAsyncAction(useUpdatePrinterSettings());
  return (
    <FieldFrame
      label={t('printing.paperWidth')}
      error={update.error ? describeError(update.error) : undefined}
    >
      <ChipGroup
        options={PAPER_WIDTHS.map(value => ({
          value,
          label: t('printing.millimetres', { width: value }),
        }))}
        value={settings.paperWidth}
        onChange={paperWidth => update.run({ paperWidth })}
      />
    </FieldFrame>
  );
}
