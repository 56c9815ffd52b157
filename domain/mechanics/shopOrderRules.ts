import { DomainError } from '../errors';
import { putRecord, type RecordChange } from '../records';
import { requireRecord, requireUnusedId, type Patch, type Rule, type RuleSteps } from '../rule';
import {
  assertValid,
  checkText,
  maxLengths,
  type Violation,
  type ViolationsByField,
} from '../validation';
import type { ShopOrder, ShopOrderFields, ShopOrderItem, ShopOrderStatus } from './records';
import { checkDescription, checkQuantity } from './validation';

const maxItemCount = 50;

/** The statuses from which each status can be reached. A return to `requested` undoes a mistake. */
const previousStatuses: Record<ShopOrderStatus, ShopOrderStatus[]> = {
  requested: ['ordered', 'received', 'cancelled'],
  ordered: ['requested'],
  received: ['requested', 'ordered'],
  cancelled: ['requested', 'ordered'],
};

export function canSetOrderStatus(order: ShopOrder, status: ShopOrderStatus): boolean {
  return previousStatuses[status].includes(order.status);
}

function checkItemCount({ length }: ShopOrderItem[]): Violation | null {
  if (length === 0) {
    return { code: 'item_required' };
  }
  return length > maxItemCount ? { code: 'too_many_items', limit: maxItemCount } : null;
}

function checkItems(items: ShopOrderItem[]): ViolationsByField {
  return Object.fromEntries(
    items.flatMap(({ desc, qty }, index) => [
      [`items.${index}.desc`, checkDescription(desc)],
      [`items.${index}.qty`, checkQuantity(qty)],
    ]),
  );
}

function* saveOrder(order: ShopOrder): RuleSteps<RecordChange[]> {
  assertValid({ itemCount: checkItemCount(order.items) });
  assertValid({
    ...checkItems(order.items),
    supplier: checkText(order.supplier, {
      required: order.status === 'ordered',
      maxLength: maxLengths.name,
    }),
    note: checkText(order.note, { maxLength: maxLengths.notes }),
  });
  if (order.truckId !== null) {
    yield* requireRecord('truck', order.truckId);
  }
  if (order.jobId !== null) {
    yield* requireRecord('job', order.jobId);
  }
  return [putRecord('shopOrder', order)];
}

const requestParts: Rule<{ id: string } & ShopOrderFields> = {
  permission: 'mechanics.use',
  *apply(input, { memberId, occurredAt }) {
    yield* requireUnusedId('shopOrder', input.id);
    return yield* saveOrder({
      ...input,
      status: 'requested',
      memberId,
      createdAt: occurredAt,
      orderedAt: null,
      receivedAt: null,
    });
  },
};

const updateShopOrder: Rule<Patch<ShopOrderFields>> = {
  permission: 'mechanics.edit',
  *apply(patch) {
    return yield* saveOrder({ ...(yield* requireRecord('shopOrder', patch.id)), ...patch });
  },
};

const setShopOrderStatus: Rule<{ id: string; status: ShopOrderStatus }> = {
  permission: 'mechanics.edit',
  *apply({ id, status }, { occurredAt }) {
    const order = yield* requireRecord('shopOrder', id);
    if (order.status === status) {
      return [putRecord('shopOrder', order)];
    }
    if (!canSetOrderStatus(order, status)) {
      throw new DomainError('order_status_conflict');
    }
    const instantsByStatus = {
      requested: { orderedAt: null, receivedAt: null },
      ordered: { orderedAt: occurredAt },
      received: { receivedAt: occurredAt },
      cancelled: {},
    };
    return yield* saveOrder({ ...order, status, ...instantsByStatus[status] });
  },
};

export const shopOrderRules = { requestParts, updateShopOrder, setShopOrderStatus };
