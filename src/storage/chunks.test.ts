import fc from 'fast-check';
import {splitValue} from './chunks';

test('every chunk is valid UTF-8 of at most 1 MB', () => {
  fc.assert(
    fc.property(fc.nat(3), fc.constantFrom('🚧', 'ሰ'), (offset, character) => {
      for (const chunk of Object.values(
        splitValue('key', 'a'.repeat(offset) + character.repeat(400_000)),
      )) {
        const bytes = Buffer.from(chunk);
        expect(bytes.length).toBeLessThan(1_000_000);
        expect(bytes.toString() === chunk).toBe(true);
      }
    }),
    {seed: 1, numRuns: 10},
  );
});
