import {useCallback, useState} from 'react';

export interface Toggle {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** Whether a sheet or a dialog is showing. */
export function useToggle(): Toggle {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return {isOpen, open, close};
}
