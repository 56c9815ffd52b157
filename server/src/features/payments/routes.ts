import type { Operation } from '../../http/operation';

export const gatewayPaymentOperations: Operation[] = [];
