import type { Operation } from '../../http/operation';

export const profileOperations: Operation[] = [];
