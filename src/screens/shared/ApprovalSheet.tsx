import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { NumberPad } from '../../components/NumberPad';
import { QueryFallback } from '../../components/QueryScreen';
import { Sheet } from '../../components/Sheet';
import { createThemedStyles } from '../../context/AppThemeContext';
import { useMember } from '../../context/MemberContext';
import { BACKSPACE_KEY } from '../../domain/numberPad';
import { useApprovers } from '../../hooks/approvers';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Approval, ApproverRead } from '../../services/generated';
import { spacing } from '../../theme';
import { SetPinSheet } from './SetPinSheet';

const MIN_PIN_LENGTH = 4;
const MAX_PIN_LENGTH = 6;

interface ApprovalSheetProps {
  branchId: string;
  /** What the manager is asked to approve. */
  reason: string;
  /** Leaves out the managers who may not approve this action. */
  canApprove?: (approver: ApproverRead) => boolean;
  /** Sends the request with `approval`. The sheet closes if it succeeds, and shows its error if not. */
  onApprove: (approval: Approval) => Promise<unknown>;
  onClose: () => void;
}

/** Asks a manager or owner for their PIN on this phone. */
export function ApprovalSheet({
  branchId,
  reason,
  canApprove = () => true,
  onApprove,
  onClose,
}: ApprovalSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useApprovers(branchId);
  const approvers = query.data?.filter(canApprove) ?? [];
  const { member, hasPermission } = useMember();
  const [selectedId, setSelectedId] = useState(member.id);
  const [pin, setPin] = useState('');
  const approver = approvers.find(({ id }) => id === selectedId) ?? approvers[0];
  const approval = useAsyncAction(async (memberId: string) => {
    setPin('');
    await onApprove({ memberId, pin });
    onClose();
  });

  function pressKey(key: string): void {
    setPin(text =>
      key === BACKSPACE_KEY ? text.slice(0, -1) : (text + key).slice(0, MAX_PIN_LENGTH),
    );
  }

  const sheetProps = { title: t('approval.title'), subtitle: reason, onClose };
  if (!approver) {
    return (
      <Sheet {...sheetProps}>
        {query.data ? (
          <NoApproverState
            hasExcludedApprovers={query.data.length > 0}
            canSetOwnPin={hasPermission('approve') && canApprove(member)}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <NumberPad hasDecimalPoint={false} onKeyPress={pressKey} />
          <Button
            label={t('approval.approve')}
            icon="shield-checkmark-outline"
            isLoading={approval.isRunning}
            isDisabled={pin.length < MIN_PIN_LENGTH && !approval.isRunning}
            onPress={() => approval.run(approver.id)}
          />
        </>
      }
    >
      {approvers.length > 1 ? (
        <ChipGroup
          options={approvers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={approver.id}
          onChange={setSelectedId}
        />
      ) : (
        <Row justify="center">
          <Avatar name={approver.displayName} />
          <AppText preset="rowTitle" numberOfLines={1}>
            {approver.displayName}
          </AppText>
        </Row>
      )}
      <ErrorBanner error={approval.error} />
      <Row
        accessible
        role="status"
        aria-label={t('approval.digitCount', { count: pin.length })}
        justify="center"
        style={styles.dots}
      >
        {Array.from({ length: Math.max(pin.length, MIN_PIN_LENGTH) }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </Row>
    </Sheet>
  );
}

interface NoApproverStateProps {
  hasExcludedApprovers: boolean;
  canSetOwnPin: boolean;
}

function NoApproverState({ hasExcludedApprovers, canSetOwnPin }: NoApproverStateProps): ReactNode {
  const { t } = useTranslation();
  const [isSettingPin, setIsSettingPin] = useState(false);
  const setPinAction = { label: t('approval.setOwnPin'), onPress: () => setIsSettingPin(true) };
  return (
    <>
      <EmptyState
        icon="key-outline"
        title={t(hasExcludedApprovers ? 'approval.noOtherPin' : 'approval.noPin')}
        message={t(canSetOwnPin ? 'approval.setOwnPinHint' : 'approval.noPinHint')}
        actions={canSetOwnPin ? [setPinAction] : undefined}
      />
      {isSettingPin && <SetPinSheet onClose={() => setIsSettingPin(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: { direction: 'ltr', paddingVertical: spacing.sm },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 2, borderColor: colors.fieldBorder },
  filledDot: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
