/**
 * Stands in for `Modal` in `AppModal`. In react-native-web, a modal under another loses its role
 * but stays exposed to screen readers. The browser's own dialogs stack as a phone's modals do.
 */
import { type KeyboardEvent, type ReactNode, useCallback, useState } from 'react';
import { createPortal } from 'react-dom';

import type { ModalComponentProps } from '../../src/components/AppModal';

export function DialogModal(props: ModalComponentProps): ReactNode {
  // The content mounts once the dialog is open, since `autoFocus` fails in a closed one.
  const [isOpen, setIsOpen] = useState(false);
  const openDialog = useCallback((dialog: HTMLDialogElement) => {
    // `close` would give a field its focus back without a caret, and it would then ignore keys.
    if (document.activeElement instanceof HTMLInputElement) document.activeElement.blur();
    dialog.showModal();
    setIsOpen(true);
    return () => dialog.close();
  }, []);

  /** Escape stands in for Android's back button. */
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Escape') return;
    event.preventDefault();
    if (event.currentTarget.contains(event.target as Node)) props.onRequestClose();
  }

  return createPortal(
    <dialog
      ref={openDialog}
      aria-label={props['aria-label']}
      closedby="none"
      onKeyDownCapture={handleKeyDown}
    >
      {isOpen && props.children}
    </dialog>,
    document.body,
  );
}
