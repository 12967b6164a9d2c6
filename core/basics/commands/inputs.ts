import { z } from 'zod';

export type InputKind = 'money' | 'day' | 'text';

/** An argument that a person types or picks. */
export interface Input {
  name: string;
  kind: InputKind;
}

const kinds = z.registry<{ input: InputKind }>();

/** Marks a field, and every field made from it, as something that a person enters. */
export function asInput<Schema extends z.ZodType>(input: InputKind, schema: Schema): Schema {
  kinds.add(schema, { input });
  return schema;
}

interface Described {
  input?: InputKind;
  properties?: Record<string, Described>;
  anyOf?: Described[];
  oneOf?: Described[];
  allOf?: Described[];
}

const alternativesOf = (described: Described): Described[] =>
  (described.anyOf ?? described.oneOf ?? described.allOf)?.flatMap(alternativesOf) ?? [described];

/** The inputs among a command's arguments, in the order of its schema. */
export function inputsOf(schema: z.ZodType): Input[] {
  const described = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any', metadata: kinds });
  const inputs = new Map<string, Input>();
  for (const { properties = {} } of alternativesOf(described as Described)) {
    for (const [name, field] of Object.entries(properties)) {
      const kind = alternativesOf(field).find(({ input }) => input)?.input;
      if (kind) inputs.set(name, { name, kind });
    }
  }
  return [...inputs.values()];
}
