import type { Operation } from '../../http/operation';

export const planOperations: Operation[] = [];
