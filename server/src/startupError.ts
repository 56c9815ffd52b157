/** A configuration problem whose message names its cause and its fix. */
export class StartupError extends Error {}

export function exitOnStartupFailure(error: unknown): never {
  if (error instanceof StartupError) {
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
  throw error;
}
