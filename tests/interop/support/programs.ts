import { existsSync } from 'node:fs';
import path from 'node:path';

/** Package managers install daemons outside a normal user's PATH. */
const DAEMON_DIRECTORIES = ['/usr/sbin', '/usr/local/sbin', '/opt/homebrew/sbin'];

/** Returns the program's path. Throws an error that names it when it is not installed. */
export function findProgram(name: string): string {
  const directories = [...(process.env.PATH ?? '').split(path.delimiter), ...DAEMON_DIRECTORIES];
  const programPath = directories.map((directory) => path.join(directory, name)).find(existsSync);
  if (!programPath) throw new Error(`The program "${name}" is required but is not on PATH`);
  return programPath;
}
