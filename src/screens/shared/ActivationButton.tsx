import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useShowToast } from '../../context/ToastContext';

interface ActivationButtonProps {
  name: string;
  isActive: boolean;
  /** What the change does, for the confirmation. */
  message: string;
  onChange: (isActive: boolean) => Promise<unknown>;
}

/** Deactivates or reactivates a member or a branch, after a confirmation. */
export function ActivationButton(props: ActivationButtonProps): ReactNode {
  const { name, isActive, message, onChange } = props;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = isActive ? 'deactivate' : 'reactivate';
  return (
    <>
      <Button
        variant={isActive ? 'danger' : 'secondary'}
        label={t(`staff.${action}`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive={isActive}
          title={t(`staff.${action}Title`, { name })}
          message={message}
          confirmLabel={t(`staff.${action}`)}
          onConfirm={async () => {
            await onChange(!isActive);
            showToast({ message: t(`staff.${action}Done`, { name }) });
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
