import type { Operation } from '../../http/operation';

export const billingOperations: Operation[] = [];
