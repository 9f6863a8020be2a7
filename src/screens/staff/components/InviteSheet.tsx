import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconTile } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useCreateInvite, useRevokeInvite } from '../../../hooks/invites';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { InviteRead } from '../../../services/generated';
import { useAssignmentCaption } from '../assignment';

interface InviteSheetProps {
  invite: InviteRead;
  onClose: () => void;
}

/** A pending invite, whose code can be replaced or revoked. */
export function InviteSheet({ invite, onClose }: InviteSheetProps): ReactNode {
  const { email, role, branchIds } = invite;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const showToast = useShowToast();
  const createInvite = useCreateInvite();
  const revokeInvite = useRevokeInvite(invite.id);
  const [isRevoking, setIsRevoking] = useState(false);
  const resend = useAsyncAction(async () => {
    const issuedInvite = await createInvite.mutateAsync({ email, role, branchIds });
    onClose();
    navigation.navigate('InviteCode', { invite: issuedInvite });
  });

  async function confirmRevocation(): Promise<void> {
    await revokeInvite.mutateAsync();
    showToast({ message: t('staff.inviteRevoked') });
    onClose();
  }

  return (
    <Sheet
      title={email}
      subtitle={useAssignmentCaption(invite)}
      leading={<IconTile name="mail-outline" tone="warning" />}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={resend.error} />
          <Button label={t('auth.resendCode')} isLoading={resend.isRunning} onPress={resend.run} />
          <Button variant="danger" label={t('staff.revoke')} onPress={() => setIsRevoking(true)} />
        </>
      }
    >
      <AppText color="textSecondary">
        {t('staff.pendingHint', { time: formatDateTime(invite.expiresAt) })}
      </AppText>
      {isRevoking && (
        <ConfirmSheet
          isDestructive
          title={t('staff.revokeTitle')}
          message={t('staff.revokeHint', { email })}
          confirmLabel={t('staff.revoke')}
          onConfirm={confirmRevocation}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </Sheet>
  );
}
