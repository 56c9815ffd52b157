import { useRef } from 'react';

export interface SheetChoice {
  /** Closes the sheet, and runs `action` once it is hidden. */
  choose(action: () => void): void;
  onHidden(): void;
}

/** Defers a sheet's action until it has closed, so that the action can open a sheet or navigate. */
export function useSheetChoice(onClose: () => void): SheetChoice {
  const chosenAction = useRef<(() => void) | null>(null);
  return {
    choose(action) {
      chosenAction.current = action;
      onClose();
    },
    onHidden() {
      const action = chosenAction.current;
      chosenAction.current = null;
      action?.();
    },
  };
}
