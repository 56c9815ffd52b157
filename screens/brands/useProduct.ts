import { useEffect, useState } from 'react';
import type { StoreProduct } from '../../platform/entitlements';
import { useAppDispatch } from '../../store/hooks';
import { loadProduct } from '../../store/unlocks/actions';
import { formatError } from '../../utils/errorText';

/** Both are missing while the product loads. */
interface ProductResult {
  product?: StoreProduct;
  errorText?: string;
}

/** Loads the store's subscription to `brand`. */
export function useProduct(brand: string): ProductResult & { retry(): void } {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<ProductResult>({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    setResult({});
    dispatch(loadProduct(brand)).then(
      product => isCurrent && setResult({ product }),
      error => isCurrent && setResult({ errorText: formatError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, brand, attemptCount]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
