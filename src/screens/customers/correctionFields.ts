import Big from 'big.js';
import { boolean } from 'yup';

import { ZERO } from '../../utils/decimal';
import { parseNumberInput } from '../../utils/numberInput';
import { amountSchema, makePositive, makeRequired, noteSchema } from '../../utils/validation';

/** The fields of both correction forms. A removal hides the amount, and so does not check it. */
export const CORRECTION_FIELDS = {
  isRemoval: boolean().defined(),
  reason: makeRequired(noteSchema),
  amount: makePositive(makeRequired(amountSchema)).when('isRemoval', {
    is: true,
    then: () => noteSchema,
  }),
};

/** Reads the amount while it is being typed. Text that is not a number counts as zero. */
export function parseTypedAmount(text: string): Big {
  return new Big(parseNumberInput(text) ?? ZERO);
}
