import type { Operation } from '../../http/operation';

export const feedbackOperations: Operation[] = [];
