import { readFile, stat } from 'node:fs/promises';
import { ImportError } from './import-error';

/** Throws `ImportError` unless `path` is a readable regular file of at most `maxBytes`. */
export async function readInputFile(path: string, maxBytes: number): Promise<Buffer> {
  const stats = await stat(path).catch(rethrowFileError);
  if (!stats.isFile()) throw new ImportError(`${path} is not a file`);
  if (stats.size > maxBytes)
    throw new ImportError(`the file has ${stats.size} bytes; the limit is ${maxBytes}`);
  return readFile(path).catch(rethrowFileError);
}

function rethrowFileError(cause: NodeJS.ErrnoException): never {
  const problem = cause.code === 'ENOENT' ? 'does not exist' : `cannot be read (${cause.code})`;
  throw new ImportError(`${cause.path} ${problem}`, { cause });
}
