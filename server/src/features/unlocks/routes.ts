import type { Operation } from '../../http/operation';

export const unlockOperations: Operation[] = [];
