import type { Operation } from '../../http/operation';

export const homeownerOperations: Operation[] = [];
