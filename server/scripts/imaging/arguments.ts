import { readdir } from 'node:fs/promises';
import path from 'node:path';

const PHOTO_FILE_PATTERN = /\.(jpe?g|png|webp)$/i;

/** Returns one absolute path per name, or throws the usage of the script. */
export function readPathArguments(...names: string[]): string[] {
  const values = process.argv.slice(2);
  if (values.length !== names.length) {
    throw new Error(`expected the arguments ${names.map((name) => `<${name}>`).join(' ')}`);
  }
  return values.map(resolveUserPath);
}

/** npm runs scripts in the package's directory; INIT_CWD is where the command was typed. */
export function resolveUserPath(value: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', value);
}

export async function listPhotoFiles(photoDirectory: string): Promise<string[]> {
  return (await readdir(photoDirectory)).filter((file) => PHOTO_FILE_PATTERN.test(file)).sort();
}
