import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { QueryFallback, type QueryState } from '../../../components/QueryScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useFormatters } from '../../../context/MemberContext';
import type { Catalogue } from '../../../domain/catalogue';
import { getItemName } from '../../../domain/items';
import {
  getAvailableQty,
  getTargetId,
  type StockQuantity,
  type StockTarget,
} from '../../../domain/stockTargets';
import { StockLineRow } from '../../shared/StockLineRow';
import type { TransferDraftState } from '../useTransferDraft';

interface DraftLineListProps {
  query: QueryState<Catalogue>;
  draft: TransferDraftState;
  header: ReactNode;
  onEditQty: (target: StockTarget) => void;
  onEditNote: () => void;
}

export function DraftLineList({
  query,
  draft,
  header,
  onEditQty,
  onEditNote,
}: DraftLineListProps): ReactNode {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const catalogue = query.data;
  if (!catalogue) {
    return (
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    );
  }

  const renderLine = (line: StockQuantity): ReactNode => (
    <StockLineRow
      target={line}
      subtitle={formatQty(line.qty, line.item.unit)}
      badge={
        new Big(line.qty).gt(getAvailableQty(catalogue, line)) && {
          tone: 'danger',
          label: t('errors.stock_changed'),
        }
      }
      trailing={
        line.roll ? (
          <IconButton
            variant="plain"
            icon="close-circle-outline"
            label={t('transfers.removeRoll', { rollNo: line.roll.rollNo })}
            onPress={() => draft.removeLine(line)}
          />
        ) : (
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('transfers.editLine', { name: getItemName(line.item) })}
            onPress={() => onEditQty(line)}
          />
        )
      }
    />
  );

  return (
    <CardList
      items={draft.lines}
      getKey={getTargetId}
      renderItem={renderLine}
      header={header}
      empty={
        <EmptyState
          icon="cube-outline"
          title={t('transfers.noLines')}
          message={t('transfers.noLinesHint')}
        />
      }
      footer={
        draft.lines.length > 0 && (
          <RowGroup>
            <ListRow
              icon="document-text-outline"
              title={t(draft.note ? 'common.note' : 'transfers.addNote')}
              subtitle={draft.note || t('transfers.noteHint')}
              onPress={onEditNote}
            />
          </RowGroup>
        )
      }
    />
  );
}
