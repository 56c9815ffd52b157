import { createAction } from '@reduxjs/toolkit';
import { DomainError } from '../../domain/errors';
import type { StoreProduct, StoreReceipt } from '../../platform/entitlements';
import { ApiError, getPermanentRefusal } from '../../services/apiError';
import { listRecords } from '../records/queries';
import { syncRequested } from '../sync/slice';
import type { AppThunk, RootState } from '../types';

/** `unconfirmed` is paid, but the server has not answered. The next check sends it again. */
export type PurchaseOutcome = 'unlocked' | 'cancelled' | 'pending' | 'unconfirmed';

/** Makes the next sync re-read the store's receipts. */
export const receiptsInvalidated = createAction('unlocks/receiptsInvalidated');

function selectUserId({ session }: RootState): string {
  if (!session.account) {
    throw new Error('The session has no account');
  }
  return session.account.userId;
}

function throwStoreUnreachable(): never {
  throw new DomainError('store_unreachable');
}

/** Refuses a store whose receipts the server cannot verify, so that nobody pays for nothing. */
export function loadProduct(brand: string): AppThunk<Promise<StoreProduct>> {
  return async (_dispatch, _getState, { api, platform: { entitlements } }) => {
    const [stores, [product]] = await Promise.all([
      api.get('/stores', {}),
      entitlements.listProducts([brand]).catch(throwStoreUnreachable),
    ]);
    if (!product || !stores.includes(entitlements.store)) {
      throw new DomainError('store_unavailable');
    }
    return product;
  };
}

/** Returns the subscribed brands. Throws the server's reason when it accepted no receipt. */
function sendReceipts(receipts: StoreReceipt[]): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { api, platform: { entitlements } }) => {
    const unlocks = listRecords(getState().replica.tables, 'brandUnlock');
    if (receipts.length === 0 && !unlocks.some(unlock => unlock.source === 'store')) {
      return [];
    }
    const { accepted, refusals } = await api.put('/store-purchases', {
      body: { store: entitlements.store, receipts: receipts.map(receipt => receipt.signedData) },
    });
    for (const { transactionId } of accepted) {
      await entitlements.finishTransaction(transactionId).catch(throwStoreUnreachable);
    }
    dispatch(syncRequested());
    if (accepted.length === 0 && refusals[0]) {
      throw new ApiError(400, refusals[0]);
    }
    return [...new Set(accepted.filter(item => item.isActive).map(item => item.brand))];
  };
}

/** Applies renewals and refunds, and shows none of the store's screens. */
export function refreshPurchases(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    await dispatch(sendReceipts(await platform.entitlements.current(selectUserId(getState()))));
  };
}

/** Returns the brands that the member subscribes to. */
export function restorePurchases(): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { platform }) => {
    const userId = selectUserId(getState());
    const receipts = await platform.entitlements.restore(userId).catch(throwStoreUnreachable);
    return dispatch(sendReceipts(receipts));
  };
}

function redeemReceipt(receipt: StoreReceipt): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { api, platform: { entitlements } }) => {
    try {
      const body = { store: entitlements.store, receipt: receipt.signedData };
      await api.post('/store-purchases', { body });
      return 'unlocked';
    } catch (error) {
      if (getPermanentRefusal(error)) {
        throw error;
      }
      return 'unconfirmed';
    } finally {
      // The check finishes the transaction, and repeats until the server and the store answer.
      dispatch(receiptsInvalidated());
      dispatch(syncRequested());
    }
  };
}

export function purchaseBrand(brand: string): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { platform }) => {
    const userId = selectUserId(getState());
    const result = await platform.entitlements.purchase(brand, userId).catch(throwStoreUnreachable);
    switch (result.outcome) {
      case 'purchased':
        return dispatch(redeemReceipt(result.receipt));
      case 'alreadyOwned':
        if (!(await dispatch(restorePurchases())).includes(brand)) {
          throw new DomainError('purchase_of_other_user');
        }
        return 'unlocked';
      case 'refused':
        throw new DomainError('store_refused');
      default:
        return result.outcome;
    }
  };
}
