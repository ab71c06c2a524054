import * as z from 'zod';

/** A change to `schema` that rejects released data needs a new `version` and a migration. */
export interface StorageFormat<Data> {
  version: number;
  schema: z.ZodType<Data>;
}

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export function serializeVersioned<Data>(format: StorageFormat<Data>, data: Data): string {
  return JSON.stringify({ version: format.version, data });
}

/** Returns null if `text` is not valid JSON of the version and schema in `format`. */
export function parseVersioned<Data>(format: StorageFormat<Data>, text: string): Data | null {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version === format.version ? format.schema.parse(data) : null;
  } catch {
    return null;
  }
}
