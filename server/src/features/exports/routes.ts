import type { Operation } from '../../http/operation';

export const exportOperations: Operation[] = [];
