import { boolean } from 'yup';

import { makeRequired, noteSchema, positiveAmountSchema } from '../../utils/validation';

/** The fields of both correction forms. A removal hides the amount, and so does not check it. */
export const CORRECTION_FIELDS = {
  isRemoval: boolean().defined(),
  reason: makeRequired(noteSchema),
  amount: positiveAmountSchema.when('isRemoval', {
    is: true,
    then: () => noteSchema,
  }),
};
