import { z } from 'zod';

export const databaseUrlSchema = z
  .url({ protocol: /^mysql$/, abort: true, error: 'must be a mysql:// URL' })
  .refine((url) => new URL(url).pathname.length > 1, 'must include a database name');

export const portSchema = z.coerce
  .number('must be an integer from 0 to 65535')
  .int()
  .min(0)
  .max(65_535)
  .default(3000);

/** Trims values and treats empty ones as unset. The error names variables, never their values. */
export function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Readonly<Record<string, string | undefined>>,
): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(`Invalid environment: ${messages.join('; ')}`);
}
