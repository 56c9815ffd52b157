import type { Operation } from '../../http/operation';

export const accountingOperations: Operation[] = [];
