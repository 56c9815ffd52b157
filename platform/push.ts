export type Push = object;

export function createFeedPush(): Push {
  return {};
}
