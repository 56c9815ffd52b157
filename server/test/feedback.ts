import { randomUUID } from 'node:crypto';

export function buildFeedback(fields = {}) {
  return {
    id: randomUUID(),
    message: 'The board needs a month view.',
    photoFileIds: [],
    appVersion: '1.0',
    deviceName: 'Test phone',
    ...fields,
  };
}
