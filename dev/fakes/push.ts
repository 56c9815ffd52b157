import type { Push } from '../../platform/push';

export function createFakePush(): Push {
  return {};
}
