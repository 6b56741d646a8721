import { readFileSync } from 'node:fs';

/** Reads a JSON file of a source package, without making TypeScript infer its large literal type. */
export function readPackageJson<Content>(modulePath: string): Content {
  return JSON.parse(readFileSync(require.resolve(modulePath), 'utf8'));
}
