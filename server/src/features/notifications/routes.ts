import type { Operation } from '../../http/operation';

export const notificationOperations: Operation[] = [];
