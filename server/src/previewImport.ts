import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DomainError, toErrorBody } from '@domain/errors';
import { importKinds } from '@domain/imports/fields';
import { previewFile } from './features/imports/previewFile';

/** Prints the preview, or the reason for refusing the whole file. Returns the exit code. */
async function printPreview(kindName?: string, fileName?: string): Promise<number> {
  const kind = importKinds.find(candidate => candidate === kindName);
  if (!kind || !fileName) {
    process.stderr.write('Usage: npm run --silent import:preview -- customers|items FILE\n');
    return 2;
  }
  // npm runs a script in its package's directory, and sets INIT_CWD to the caller's.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
  try {
    const preview = await previewFile(kind, await readFile(filePath));
    process.stdout.write(`${JSON.stringify(preview, null, 2)}\n`);
    return 0;
  } catch (error) {
    const fieldError = error instanceof DomainError ? toErrorBody(error).fieldErrors[0] : undefined;
    process.stderr.write(`${fieldError?.message ?? (error as Error).message}\n`);
    return 1;
  }
}

process.exitCode = await printPreview(process.argv[2], process.argv[3]);
