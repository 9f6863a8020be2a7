import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ScannerInput } from '../../../components/ScannerInput';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { TotalLine } from '../../../components/TotalLine';
import { useFormatters } from '../../../context/MemberContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFieldFocus } from '../../../hooks/useFieldFocus';
import { type DraftSupplier, findLineError, MAX_LINE_COUNT, sumCost } from '../purchaseDraft';
import { type DraftOptions, useDraftSheet } from '../useDraftSheet';
import type { DraftState } from '../usePurchaseDraft';
import { DraftItems } from './DraftItems';
import { DraftSheets } from './DraftSheets';
import { SupplierField } from './SupplierField';

interface DraftFormProps extends DraftOptions {
  title: string;
  subtitle: string;
  state: DraftState;
  /** Hides the supplier's field, where a purchase order has decided it. */
  hasFixedSupplier?: boolean;
  /** The field for the draft's `text`. */
  textField: TextFieldProps;
  submitLabel: string;
  onSubmit: (supplier: DraftSupplier) => unknown;
  /** A sheet that the caller has open. */
  prompt?: ReactNode;
  children?: ReactNode;
}

/** The screen on which an order, a goods receipt or a receipt's correction is entered. */
export function DraftForm(props: DraftFormProps): ReactNode {
  const { title, subtitle, state, hasFixedSupplier, textField, submitLabel, prompt } = props;
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { supplier, groups, text } = state.draft;
  const sheet = useDraftSheet(state.draft, props);
  const [showsErrors, setShowsErrors] = useState(false);
  const textFocus = useFieldFocus();
  const lineError = findLineError(groups);
  const submission = useAsyncAction(() =>
    supplier && !lineError ? props.onSubmit(supplier) : setShowsErrors(true),
  );

  const footer = (
    <>
      {showsErrors && lineError && (
        <Banner
          tone="danger"
          title={t(`purchasing.${lineError}`, { max: formatNumber(MAX_LINE_COUNT) })}
        />
      )}
      <ErrorBanner error={submission.error} />
      <TotalLine label={t('common.total')} value={formatMoney(sumCost(groups))} />
      <Button label={submitLabel} isLoading={submission.isRunning} onPress={submission.run} />
    </>
  );
  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      <ScrollContent>
        {state.isRestored && (
          <Banner
            tone="brand"
            icon="time-outline"
            title={t('purchasing.restored')}
            action={{
              label: t('purchasing.startOver'),
              onPress: () => sheet.open({ name: 'discard' }),
            }}
          />
        )}
        {!hasFixedSupplier && (
          <SupplierField
            supplier={supplier}
            error={showsErrors && !supplier ? t('suppliers.choose') : undefined}
            onPress={() => sheet.open({ name: 'supplier' })}
          />
        )}
        <DraftItems groups={groups} sheet={sheet} />
        <TextField
          {...textField}
          placeholder={t('common.optional')}
          value={text}
          onChangeText={value => state.update({ text: value })}
          {...textFocus.fieldProps}
        />
        {props.children}
      </ScrollContent>
      <ScannerInput
        isActive={!textFocus.isFocused && !sheet.current && !prompt}
        onCode={sheet.openCode}
      />
      <DraftSheets state={state} sheet={sheet} branchId={props.branchId} />
      {prompt}
    </Screen>
  );
}
