import { expect, test } from 'vitest';
import { inAppPath } from './inAppPath';

test.each(['/', '/bank', '/bucket/save'])('%s is followed', (path) => expect(inAppPath(path)).toBe(path));

test.each([
  'https://example.com',
  '//example.com',
  '/\\example.com',
  'bank',
  '/../x',
  '/bank\n',
  '',
  undefined,
  [['/bank']],
])('%j is not', (path) => expect(inAppPath(path)).toBeNull());
