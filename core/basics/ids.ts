import { v5 } from 'uuid';

export type Id = string;

const NAMESPACE = '5b1f0c4e-7d0a-4c57-9a53-2f6f6d1b8e42';

/** The id of a row that two devices could both create, so that they create the same one. */
export function nameId(...parts: (string | number)[]): Id {
  return v5(JSON.stringify(parts), NAMESPACE);
}
