import type { Operation } from '../../http/operation';

export const timeOperations: Operation[] = [];
