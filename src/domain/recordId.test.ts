import fc from 'fast-check';
import { z } from 'zod';

import { createTimeOrderedUuid } from './recordId';

const time = fc.integer({ min: 0, max: Date.parse('2100-01-01') });
const randomUuid = fc.uuid({ version: 4 });

test('the result is a valid version 7 UUID', () => {
  fc.assert(
    fc.property(time, randomUuid, (createdAt, uuid) => {
      expect(z.uuidv7().safeParse(createTimeOrderedUuid(createdAt, uuid)).success).toBe(true);
    }),
    { seed: 7 },
  );
});

test('a later id sorts after an earlier one', () => {
  fc.assert(
    fc.property(time, randomUuid, randomUuid, (createdAt, first, second) => {
      expect(
        createTimeOrderedUuid(createdAt + 1, second) > createTimeOrderedUuid(createdAt, first),
      ).toBe(true);
    }),
    { seed: 8 },
  );
});
