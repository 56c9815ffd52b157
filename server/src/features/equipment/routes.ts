import type { Operation } from '../../http/operation';

export const equipmentOperations: Operation[] = [];
