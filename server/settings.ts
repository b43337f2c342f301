import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Its message is all that an operator needs, so it is shown without a stack. It never quotes a value. */
export class SettingsError extends Error {}

/** Checks the environment against `schema`, whose keys are variable names. A blank variable counts as unset. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message, code }) => {
    const name = String(path[0]);
    return `  ${name}: ${given[name] === undefined && code !== 'custom' ? 'must be set' : message}`;
  });
  throw new SettingsError(['Check these settings (see .env.example):', ...new Set(problems)].join('\n'));
}

export function wholeSetting(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

/** 0 picks a free port. */
export const portSetting = wholeSetting(0, 65_535);

export const listSetting = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

export const HOW_TO_MAKE_A_SECRET = `make one with: node -p "crypto.randomBytes(32).toString('base64url')"`;

/** Catches what people type in place of a random value: words from an example, repeats and runs. */
export function looksRandom(secret: Buffer): boolean {
  const text = secret.toString('latin1');
  const steps = secret.subarray(1).map((byte, index) => byte - secret.readUInt8(index));
  return (
    new Set(secret).size >= 8 &&
    new Set(steps).size >= 10 &&
    !/(.{10}).*\1/s.test(text) &&
    !/change.?(me|this)|example|password|secret|holdline|replace/i.test(text)
  );
}

const secretSetting = z
  .string()
  .refine(
    (secret) => secret.length >= 32 && looksRandom(Buffer.from(secret)),
    `must be at least 32 random characters; ${HOW_TO_MAKE_A_SECRET}`,
  );

export const commonSettings = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent']))
    .default('info'),
  ENGINE_SECRET: secretSetting,
};
