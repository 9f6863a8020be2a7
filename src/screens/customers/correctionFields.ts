import { boolean } from 'yup';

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
