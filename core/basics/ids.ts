import { v5 } from 'uuid';
import { remembered } from './remembered';

export type Id = string;

const NAMESPACE = '5b1f0c4e-7d0a-4c57-9a53-2f6f6d1b8e42';

/** One action names the same few rows many times, and each name costs a SHA-1. */
const idNamed = remembered((name: string): Id => v5(name, NAMESPACE), 500);

/** The id of a row that two devices could both create, so that they create the same one. */
export const nameId = (...parts: (string | number)[]): Id => idNamed(JSON.stringify(parts));
