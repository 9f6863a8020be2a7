import type { AxiosProgressEvent } from 'axios';
import { Buffer } from 'buffer';
import { useState } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import type { PickedFile } from '../services/devices/files';
import {
  type AccountImportReport,
  type DateOrder,
  type DecimalSeparator,
  downloadExport,
  downloadTemplate,
  type FieldMatch,
  importCustomers,
  type ImportKind,
  importProducts,
  importRolls,
  importSuppliers,
  type ProductImportReport,
  type RollImportReport,
} from '../services/generated';
import { buildUploadOptions } from '../services/uploads';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

export type ImportReport = ProductImportReport | RollImportReport | AccountImportReport;

export interface ImportTarget {
  kind: ImportKind;
  branchId: string;
}

/** The owner's corrections to how the server reads a file. */
export interface ImportChoices {
  mapping?: FieldMatch[];
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

export interface ImportRequest extends ImportTarget, ImportChoices {
  file: PickedFile;
}

/** Enough to send a file of the largest size over a slow mobile connection. */
const FILE_TIMEOUT_MS = 300_000;
const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const IMPORT_CALLS = {
  products: importProducts,
  rolls: importRolls,
  customers: importCustomers,
  suppliers: importSuppliers,
};

function sendImport(
  { kind, file, mapping = [], ...query }: ImportRequest & { dryRun: boolean },
  onUploadProgress?: (event: AxiosProgressEvent) => void,
): Promise<{ data: ImportReport }> {
  const entries = mapping.map(({ field, columnIndex }) => `${field}:${columnIndex ?? ''}`);
  return IMPORT_CALLS[kind]({
    ...buildUploadOptions(file),
    query: { ...query, mapping: entries },
    timeout: FILE_TIMEOUT_MS,
    onUploadProgress,
  });
}

export async function previewImport(request: ImportRequest): Promise<ImportReport> {
  return (await sendImport({ ...request, dryRun: true })).data;
}

type ImportMutation = ApiMutation<ImportRequest, ImportReport> & {
  /** How much of the file has been sent, from 0 to 1. */
  uploadedFraction: number;
};

export function useImportFile(): ImportMutation {
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const mutation = useApiMutation((request: ImportRequest) => {
    setUploadedFraction(0);
    return sendImport({ ...request, dryRun: false }, ({ progress = 0 }) =>
      setUploadedFraction(progress),
    );
  });
  return { ...mutation, uploadedFraction };
}

/** Shares a workbook: Excel would shorten the barcodes and phone numbers of a CSV file. */
export function useShareWorkbook(
  { kind, branchId }: ImportTarget,
  content: 'template' | 'export',
): AsyncAction {
  const { sharing } = useDependencies();
  return useAsyncAction(async () => {
    const options = {
      path: { kind },
      query: { format: 'xlsx', branchId },
      responseType: 'arraybuffer',
      timeout: FILE_TIMEOUT_MS,
    } as const;
    const { data } = await (content === 'export' ? downloadExport : downloadTemplate)(options);
    await sharing.shareFile({
      fileName: `thaan-${kind}-${content}.xlsx`,
      mimeType: XLSX_MIME_TYPE,
      content: Buffer.from(data as ArrayBuffer).toString('base64'),
      encoding: 'base64',
    });
  });
}
