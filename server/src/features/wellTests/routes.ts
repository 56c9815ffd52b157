import type { Operation } from '../../http/operation';

export const wellTestOperations: Operation[] = [];
