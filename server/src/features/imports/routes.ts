import type { Operation } from '../../http/operation';

export const importOperations: Operation[] = [];
