import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useAppDispatch } from '../../store/hooks';
import {
  applyLanguagePreference,
  readLanguagePreference,
} from '../../store/preferences/languagePreference';

/** Applies the stored language before `children` first render. */
export function LanguageGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const [isApplied, setIsApplied] = useState(false);

  useLayoutEffect(() => {
    dispatch(applyLanguagePreference(dispatch(readLanguagePreference())));
    setIsApplied(true);
  }, [dispatch]);

  return isApplied ? children : null;
}
