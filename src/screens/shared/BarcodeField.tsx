import { type ReactNode, useState } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { ScannerModal } from '../../components/ScannerModal';

/** A barcode that is typed or scanned with the camera. The server generates one if it is blank. */
export function BarcodeField<Values extends FieldValues>(
  props: Pick<FormFieldProps<Values>, 'form' | 'name' | 'next'>,
): ReactNode {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);

  function setBarcode(code: string): void {
    props.form.setValue(props.name, code as PathValue<Values, Path<Values>>, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <FormField
        {...props}
        kind="code"
        label={t('common.barcode')}
        placeholder={t('common.automatic')}
        trailing={
          <IconButton
            variant="plain"
            icon="barcode-outline"
            label={t('common.scan')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && <ScannerModal onCode={setBarcode} onClose={() => setIsScanning(false)} />}
    </>
  );
}
