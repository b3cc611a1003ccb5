import * as v from 'valibot';

export type Environment = Readonly<Partial<Record<string, string>>>;

export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(`Invalid settings: ${problems.join('; ')}`);
    this.name = 'SettingsError';
  }
}

/**
 * Parses environment variables, treating an empty one as unset. Give every check in `schema` its
 * own message: valibot's default messages quote the value, which may be a secret.
 */
export function parseEnvironment<Output>(
  schema: v.GenericSchema<unknown, Output>,
  environment: Environment,
): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(schema, variables, { abortPipeEarly: true });
  if (result.success) return result.output;
  throw new SettingsError(
    result.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}`.trim()),
  );
}

export function createIntegerSchema(range: {
  min: number;
  max: number;
  defaultValue: number;
}): v.OptionalSchema<v.GenericSchema<string, number>, string> {
  const message = `must be an integer from ${range.min} to ${range.max}`;
  return v.optional(
    v.pipe(
      v.string(),
      v.digits(message),
      v.transform(Number),
      v.minValue(range.min, message),
      v.maxValue(range.max, message),
    ),
    String(range.defaultValue),
  );
}
