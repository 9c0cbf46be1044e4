import { useRef, useState } from 'react';

export interface SheetController {
  isOpen: boolean;
  open: () => void;
  close: () => void;
  /**
   * Closes the sheet and then runs `action`. Use it to navigate or to open a picker, a dialog or
   * another sheet: iOS presents nothing while a modal is being dismissed.
   */
  closeThen: (action: () => void) => void;
  /** Called by `Sheet` once it has left the screen. */
  handleClosed: () => void;
}

export function useSheet({ isInitiallyOpen = false } = {}): SheetController {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const pendingAction = useRef<(() => void) | null>(null);

  return {
    isOpen,
    open: () => setIsOpen(true),
    close: () => setIsOpen(false),
    closeThen: (action) => {
      pendingAction.current = action;
      setIsOpen(false);
    },
    handleClosed: () => {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
