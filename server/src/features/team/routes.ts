import type { Operation } from '../../http/operation';

export const teamOperations: Operation[] = [];
