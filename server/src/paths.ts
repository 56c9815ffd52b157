import { fileURLToPath } from 'node:url';

/** Resolves from the server's root directory, which is the parent of both `src/` and `dist/`. */
export function resolveServerPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
