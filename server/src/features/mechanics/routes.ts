import type { Operation } from '../../http/operation';

export const mechanicOperations: Operation[] = [];
