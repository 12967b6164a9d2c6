import { getRandomValues } from 'expo-crypto';
import { customRandom } from 'nanoid';
import type { Id } from '@/core/basics/ids';

// Hermes has no `crypto` of its own.
const randomHex = customRandom('0123456789abcdef', 30, (size) => getRandomValues(new Uint8Array(size)));

/** A random id in the form of a version 4 UUID. */
export function newId(): Id {
  return randomHex().replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
