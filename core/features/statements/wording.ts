import { type Merchant, readMerchant } from '@/core/features/bank/merchant';
import { purposeReader } from '@/core/features/bank/purpose';

export interface Wording extends Merchant {
  purposeOf: ReturnType<typeof purposeReader>;
}

const NUMBERS = /\d\d+/g;

/** Most of a file's descriptors differ from an earlier one only in a date or a reference, and are not read again. */
export function wordingReader(): (descriptor: string) => Wording {
  const known = new Map<string, Wording & { length: number }>();
  return (descriptor) => {
    const words = descriptor.replace(NUMBERS, '');
    const earlier = known.get(words);
    if (earlier?.length === descriptor.length) return earlier;
    const { name, key } = readMerchant(descriptor);
    const wording = { name, key, purposeOf: purposeReader(descriptor), length: descriptor.length };
    // In "Pier 39", the number is what tells it from "Pier 17".
    if (!/\d\d/.test(name)) known.set(words, wording);
    return wording;
  };
}
