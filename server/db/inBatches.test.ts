import { expect, it, vi } from 'vitest';
import { inBatches } from './inBatches';

const lengths = async (keys) => new Map(keys.filter(Boolean).map((key) => [key, key.length]));

it('gives each caller of one turn its own answer from one load', async () => {
  const load = vi.fn(lengths);
  const find = inBatches(load);
  expect(await Promise.all(['a', 'bb', '', 'a'].map(find))).toEqual([1, 2, undefined, 1]);
  expect(load).toHaveBeenCalledOnce();
});

it('does not answer from a load that had already begun, or fail with it', async () => {
  let second;
  const load = vi.fn(lengths).mockImplementationOnce(async () => {
    second = find('a');
    throw new Error('down');
  });
  const find = inBatches(load);
  await expect(find('a')).rejects.toThrow('down');
  expect(await second).toBe(1);
});
