import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useFormSubmit } from '../hooks/useFormSubmit';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { DiscardSheet } from './ConfirmSheet';
import { Sheet, type SheetProps } from './Sheet';
import { SubmissionBanner } from './SubmissionBanner';

interface FormSheetProps<Values extends FieldValues> extends Omit<SheetProps, 'canDismiss'> {
  form: UseFormReturn<Values>;
  submitLabel: string;
  isDestructive?: boolean;
  /** `onSubmit` sends no request, so the form also works offline. */
  isLocal?: boolean;
  /** The sheet closes once this has finished, unless it returns false or fails. */
  onSubmit: (values: Values) => unknown;
}

export function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>): ReactNode {
  const { form, submitLabel, isDestructive, isLocal, onSubmit, footer, children, ...sheetProps } =
    props;
  const { isDirty } = useFormState({ control: form.control });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const submission = useFormSubmit(form, async values => {
    if ((await onSubmit(values)) !== false) props.onClose();
  });
  const StatusBanner = isLocal ? ErrorBanner : SubmissionBanner;
  return (
    <Sheet
      {...sheetProps}
      canDismiss={() => {
        setIsDiscarding(isDirty);
        return !isDirty;
      }}
      footer={
        <>
          <StatusBanner error={submission.error} />
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={submission.isRunning}
            onPress={submission.run}
          />
          {footer}
        </>
      }
    >
      {children}
      {isDiscarding && (
        <DiscardSheet onConfirm={props.onClose} onClose={() => setIsDiscarding(false)} />
      )}
    </Sheet>
  );
}
