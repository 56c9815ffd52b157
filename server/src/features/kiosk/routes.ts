import type { Operation } from '../../http/operation';

export const kioskOperations: Operation[] = [];
