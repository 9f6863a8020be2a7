import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/Layout';
import { FieldFrame } from '../../../components/TextField';
import { useDependencies } from '../../../context/DependenciesContext';
import { useShowToast } from '../../../context/ToastContext';
import { useRemoveLogo, useUploadLogo } from '../../../hooks/logos';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { describeError } from '../../../services/apiErrors';
import type { BranchRead } from '../../../services/generated';

const MAX_LOGO_BYTES = 2 * 1024 * 1024;

/** Uploads or removes the branch's logo. A change is saved at once. */
export function LogoField({ branch }: { branch: BranchRead }): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useDependencies();
  const showToast = useShowToast();
  const uploadLogo = useUploadLogo(branch.id);
  const removeLogo = useRemoveLogo(branch.id);
  const [sizeError, setSizeError] = useState<string>();
  const [isRemoving, setIsRemoving] = useState(false);
  const hasLogo = branch.logoUrl !== null;

  const upload = useAsyncAction(async () => {
    setSizeError(undefined);
    const file = await filePicker.pickFile('image');
    if (!file) return;
    if (file.byteCount > MAX_LOGO_BYTES) return setSizeError(t('printing.logoTooLarge'));
    await uploadLogo.mutateAsync(file);
    showToast({ message: t('printing.logoSaved') });
  });

  return (
    <FieldFrame
      label={t('printing.logo')}
      hint={t('printing.logoHint')}
      error={upload.error ? describeError(upload.error) : sizeError}
    >
      <Row gap="sm">
        <Button
          fills
          isCompact
          variant="secondary"
          icon="image-outline"
          label={t(hasLogo ? 'printing.changeLogo' : 'printing.addLogo')}
          isLoading={upload.isRunning}
          onPress={upload.run}
        />
        {hasLogo && (
          <Button
            isCompact
            variant="danger"
            label={t('common.remove')}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </Row>
      {isRemoving && (
        <ConfirmSheet
          isDestructive
          title={t('printing.removeLogoTitle')}
          message={t('printing.removeLogoHint')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removeLogo.mutateAsync()}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FieldFrame>
  );
}
