import type { Operation } from '../../http/operation';

export const documentFileOperations: Operation[] = [];
