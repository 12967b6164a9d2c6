import { useRef, useState } from 'react';
import type { z } from 'zod';
import { type Refusal, refuse, Refused } from '@/core/basics/commands/command';
import type { Cents } from '@/core/basics/money/formatMoney';
import { parseAmount } from '@/core/basics/money/parseAmount';

/** Name each value as its command or route names the argument, and a refusal lands beside its field. */
export interface Form<Values> {
  values: Values;
  set(values: Partial<Values>): void;
  field<Name extends keyof Values>(
    name: Name,
  ): { value: Values[Name]; onChange(value: Values[Name]): void; error?: string };
  /** The values that differ from those the form began with. */
  changed: Partial<Values>;
  dirty: boolean;
  busy: boolean;
  /** A refusal that belongs to no field. */
  problem: string | undefined;
  /** Wraps the save: a second tap is ignored while it runs, and a `Refused` is shown with all input kept. */
  submit(save: (values: Values) => Promise<unknown>): () => Promise<void>;
  /** True from the start of a save until it fails or the user types again. */
  isSubmitted(): boolean;
}

export function useForm<Values extends object>(
  startingValues: Values,
  refused: Refusal | null = null,
): Form<Values> {
  const [initial] = useState(startingValues);
  const [values, setValues] = useState(initial);
  const [refusal, setRefusal] = useState(refused);
  const [busy, setBusy] = useState(false);
  const saving = useRef(false);
  const submitted = useRef(false);

  const set = (changes: Partial<Values>): void => {
    setValues((current) => ({ ...current, ...changes }));
    submitted.current = false;
    setRefusal(null);
  };
  const changed = Object.entries(values).filter(([name, value]) => value !== initial[name as keyof Values]);

  return {
    values,
    set,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set(Object.fromEntries<unknown>([[name, value]]) as Partial<Values>),
      error: refusal?.field === name ? refusal.message : undefined,
    }),
    changed: Object.fromEntries(changed) as Partial<Values>,
    dirty: changed.length > 0,
    busy,
    problem: refusal && !(refusal.field && refusal.field in values) ? refusal.message : undefined,
    submit: (save) => async () => {
      if (saving.current) return;
      saving.current = true;
      submitted.current = true;
      setBusy(true);
      setRefusal(null);
      await (async () => save(values))()
        .catch((error: unknown) => {
          submitted.current = false;
          if (!(error instanceof Refused)) throw error;
          setRefusal(error.refusal);
        })
        .finally(() => {
          saving.current = false;
          setBusy(false);
        });
    },
    isSubmitted: () => submitted.current,
  };
}

/** Cents from a `MoneyField`, or a refusal beside it. Call it inside `form.submit`. */
export function readAmount(typed: string, field = 'amountCents', options?: { allowZero: boolean }): Cents {
  const parsed = parseAmount(typed, options);
  return parsed.ok ? parsed.cents : refuse(field, parsed.message);
}

/** Checks an online call's body with the schema that the server will use. Call it inside `form.submit`. */
export function readWith<Schema extends z.ZodType>(schema: Schema, values: unknown): z.output<Schema> {
  const parsed = schema.safeParse(values);
  if (parsed.success) return parsed.data;
  const issue = parsed.error.issues[0]!;
  return refuse(issue.path[0]?.toString() ?? null, issue.message);
}
