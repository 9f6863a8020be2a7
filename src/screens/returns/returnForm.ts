import { array, boolean, type InferType, mixed, object, string } from 'yup';

import type { PaymentMethod, ReturnContent, ReturnLine } from '../../services/generated';
import { noteSchema, shortTextSchema } from '../../utils/validation';

export const returnSchema = object({
  lines: array(mixed<ReturnLine>().defined()).defined(),
  isExchange: boolean().defined(),
  refundMethod: string<PaymentMethod>().defined(),
  cardRef: shortTextSchema,
  reason: noteSchema,
});

export type ReturnValues = InferType<typeof returnSchema>;

/** An exchange records its refund as cash, which the new slip then takes as cash tendered. */
export function buildReturnContent(values: ReturnValues): ReturnContent {
  return { lines: values.lines, refundMethod: values.isExchange ? 'cash' : values.refundMethod };
}
