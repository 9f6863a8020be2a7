import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioList } from '../../../components/RadioList';
import { SectionTitle } from '../../../components/SectionTitle';
import type { ImportChoices, ImportReport } from '../../../hooks/imports';
import type { DateOrder, DecimalSeparator } from '../../../services/generated';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];
const DECIMAL_SEPARATORS: DecimalSeparator[] = ['point', 'comma'];

interface NotationQuestionsProps {
  report: ImportReport;
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
}

/** Asks how the file writes dates and numbers, where the file itself does not show it. */
export function NotationQuestions({
  report,
  choices,
  onChoose,
}: NotationQuestionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {report.ambiguousDate !== null && (
        <>
          <SectionTitle title={t('imports.notationQuestion', { value: report.ambiguousDate })} />
          <RadioList
            options={DATE_ORDERS.map(value => ({ value, label: t(`imports.notations.${value}`) }))}
            value={choices.dateOrder}
            onChange={dateOrder => onChoose({ dateOrder })}
          />
        </>
      )}
      {report.ambiguousNumber !== null && (
        <>
          <SectionTitle title={t('imports.notationQuestion', { value: report.ambiguousNumber })} />
          <RadioList
            options={DECIMAL_SEPARATORS.map(value => ({
              value,
              label: t(`imports.notations.${value}`),
            }))}
            value={choices.decimalSeparator}
            onChange={decimalSeparator => onChoose({ decimalSeparator })}
          />
        </>
      )}
    </>
  );
}
