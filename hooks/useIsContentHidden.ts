import { createContext, useContext } from 'react';

export const ContentHiddenContext = createContext(false);

/** True while the app lock covers the app. A native modal must not be presented then. */
export function useIsContentHidden(): boolean {
  return useContext(ContentHiddenContext);
}
