import type { Operation } from '../../http/operation';

export const crewOperations: Operation[] = [];
