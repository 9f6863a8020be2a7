import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/Chip';
import { Row, Stack } from '../../../components/Layout';
import { NumberDisplay } from '../../../components/NumberDisplay';
import { NumberPad } from '../../../components/NumberPad';
import { Sheet } from '../../../components/Sheet';
import { Swatch } from '../../../components/Swatch';
import { TotalLine } from '../../../components/TotalLine';
import { useFormatters } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import { countLines, MAX_LINE_COUNT, sumQty } from '../purchaseDraft';
import { applyRollKey, isRollCount, parseRollInput, TIMES_KEY } from '../rollInput';
import { EntryChip } from './EntryChip';
import { type GroupSheetProps, RollLengthSheet } from './GroupSheets';
import { RollGroupActions } from './RollGroupActions';

interface RollPadSheetProps extends GroupSheetProps {
  /** How many more rolls the receipt can hold. */
  freeLineCount: number;
  onRemove: () => void;
}

/** Enters a fabric's rolls. Each one is in the draft as soon as Next is pressed. */
export function RollPadSheet(props: RollPadSheetProps): ReactNode {
  const { group, freeLineCount, onChange, onRemove, onClose } = props;
  const { t } = useTranslation();
  const { formatMeters, formatNumber } = useFormatters();
  const [text, setText] = useState('');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { item, entries, outstandingQty } = group;
  const typedEntry = parseRollInput(text);
  const isOverLimit = typedEntry !== null && typedEntry.count > freeLineCount;
  const canAdd = typedEntry !== null && !isOverLimit;
  const groupWithTypedEntry = canAdd ? { ...group, entries: [...entries, typedEntry] } : group;

  const pressKey = (key: string): void => setText(current => applyRollKey(current, key));

  function addTypedEntry(): void {
    if (canAdd) onChange(groupWithTypedEntry);
    setText('');
  }

  const footer = (
    <>
      <NumberPad onKeyPress={pressKey} />
      <TotalLine
        label={t('common.rollCount', { count: countLines([groupWithTypedEntry]) })}
        caption={
          outstandingQty && t('purchasing.qtyOnOrder', { qty: formatMeters(outstandingQty) })
        }
        value={formatMeters(sumQty([groupWithTypedEntry]))}
      />
      <Row gap="sm">
        <Button
          fills
          variant="neutral"
          label={t('purchasing.times')}
          isDisabled={!isRollCount(text)}
          onPress={() => pressKey(TIMES_KEY)}
        />
        <Button
          fills
          variant="secondary"
          label={t('purchasing.next')}
          isDisabled={!canAdd}
          onPress={addTypedEntry}
        />
        <Button
          fills
          label={t('common.done')}
          isDisabled={text !== '' && !canAdd}
          onPress={() => {
            addTypedEntry();
            onClose();
          }}
        />
      </Row>
    </>
  );
  const entryChips = entries.map((entry, index) => (
    <EntryChip key={index} entry={entry} onPress={() => setEditedIndex(index)} />
  ));
  return (
    <Sheet
      title={getItemName(item)}
      leading={<Swatch item={item} />}
      footer={footer}
      onClose={onClose}
    >
      {/* On a short screen, the error message needs the height of the chips. */}
      {!isOverLimit && <RollGroupActions group={group} onChange={onChange} onRemove={onRemove} />}
      <NumberDisplay
        text={text}
        unit={t('common.meterSymbol')}
        isInvalid={isOverLimit}
        message={
          isOverLimit
            ? t('purchasing.tooManyLines', { max: formatNumber(MAX_LINE_COUNT) })
            : undefined
        }
      />
      <Stack justify="center" style={styles.entries}>
        {entries.length > 0 ? (
          <ChipRow>{entryChips.reverse()}</ChipRow>
        ) : (
          <AppText preset="caption" color="textSecondary">
            {t('purchasing.rollPadHint')}
          </AppText>
        )}
      </Stack>
      {editedIndex !== null && (
        <RollLengthSheet
          group={group}
          index={editedIndex}
          onChange={onChange}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ entries: { minHeight: 40 } });
