import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionTitle } from '../../../components/SectionTitle';
import { SelectSheet } from '../../../components/SelectField';
import type { ImportReport } from '../../../hooks/imports';
import type { FieldMatch } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';

interface ColumnListProps {
  report: ImportReport;
  onChoose: (choice: FieldMatch) => void;
}

/** Shows which column of the file each field is read from, and lets the owner choose another. */
export function ColumnList({ report, onChoose }: ColumnListProps): ReactNode {
  const { t } = useTranslation();
  const [editedMatch, setEditedMatch] = useState<FieldMatch | null>(null);
  const columnOptions = report.columns.map(({ header, sample }, index) => ({
    value: index,
    label: header || t('imports.unnamedColumn', { number: index + 1 }),
    subtitle: sample,
  }));

  function isMissing({ field }: FieldMatch): boolean {
    return report.errors.some(error => error.code === 'missing_column' && error.field === field);
  }

  function renderMatch(match: FieldMatch): ReactNode {
    const column = columnOptions.find(option => option.value === match.columnIndex);
    return (
      <ListRow
        key={match.field}
        title={t(`imports.fields.${match.field}`)}
        subtitle={
          column && joinParts(t('imports.fromColumn', { header: column.label }), column.subtitle)
        }
        badge={isMissing(match) && { label: t('imports.required'), tone: 'danger' }}
        onPress={() => setEditedMatch(match)}
      />
    );
  }

  const unused = report.mapping.filter(match => match.columnIndex === null && !isMissing(match));
  return (
    <>
      <ScrollContent>
        <AppText preset="caption" color="textSecondary">
          {t('imports.columnsHint')}
        </AppText>
        <RowGroup>
          {report.mapping.filter(match => !unused.includes(match)).map(renderMatch)}
        </RowGroup>
        {unused.length > 0 && (
          <>
            <SectionTitle title={t('imports.unusedFields')} />
            <RowGroup>{unused.map(renderMatch)}</RowGroup>
          </>
        )}
      </ScrollContent>
      {editedMatch && (
        <SelectSheet
          title={t('imports.chooseColumn', { field: t(`imports.fields.${editedMatch.field}`) })}
          options={[{ value: null, label: t('imports.noColumn') }, ...columnOptions]}
          value={editedMatch.columnIndex}
          onChange={columnIndex => onChoose({ field: editedMatch.field, columnIndex })}
          onClose={() => setEditedMatch(null)}
        />
      )}
    </>
  );
}
