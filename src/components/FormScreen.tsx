import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { Screen, type ScreenProps } from './Screen';
import { ScrollContent } from './ScrollContent';

interface FormScreenProps<Values extends FieldValues, Result> extends ScreenProps {
  form: UseFormReturn<Values>;
  submitLabel: string;
  onSubmit: (values: Values) => Promise<Result>;
  /** Navigates on from the saved form. By default it goes back. */
  onSaved?: (result: Result) => void;
}

/** A form with its button at the bottom, which asks before typed values are discarded. */
export function FormScreen<Values extends FieldValues, Result>(
  props: FormScreenProps<Values, Result>,
): ReactNode {
  const { form, submitLabel, onSubmit, onSaved, footer, children, ...screenProps } = props;
  const navigation = useAppNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const submission = useFormSubmit(form, async values =>
    setSaved({ result: await onSubmit(values) }),
  );

  // Leaving waits for the render in which the discard guard is off.
  const leaveScreen = useEffectEvent((result: Result) =>
    onSaved ? onSaved(result) : navigation.goBack(),
  );
  useEffect(() => {
    if (saved) leaveScreen(saved.result);
  }, [saved]);

  return (
    <Screen
      {...screenProps}
      isForm
      footer={
        <>
          {footer}
          <ErrorBanner error={submission.error} />
          <Button
            label={submitLabel}
            isLoading={submission.isRunning || saved !== null}
            onPress={submission.run}
          />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard isActive={isDirty && !saved} />
    </Screen>
  );
}
