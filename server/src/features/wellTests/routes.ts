import type { Operation } from '../../http/operation';
import { flowTestOperations } from './flowTestRoutes';
import { readingOperations } from './readingRoutes';

export const wellTestOperations: Operation[] = [...readingOperations, ...flowTestOperations];
