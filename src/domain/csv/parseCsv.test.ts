import * as fc from 'fast-check';

import { parseCsv } from './parseCsv';
import { serializeCsv } from './serializeCsv';

it('parses any serialized table back to equal rows', () => {
  const cellArbitrary = fc.string({
    unit: fc.constantFrom('a', 'é', '🏃', ' ', ',', ';', '"', '\t', '\n', '\r'),
  });

  fc.assert(
    fc.property(fc.array(fc.array(cellArbitrary, { minLength: 1 })), (rows) => {
      expect(parseCsv(serializeCsv(rows), ',').rows).toEqual(rows);
    }),
    { numRuns: 500 },
  );
});

it.each(['\n', '\r\n', '\r'])('ends a row at %j', (lineEnding) => {
  expect(parseCsv(`a,b${lineEnding}c,`, ',').rows).toEqual([
    ['a', 'b'],
    ['c', ''],
  ]);
});

it.each(['Noor "Jet" Haddad', '"Jet" Haddad'])(
  'keeps the quotes of the unquoted cell %s',
  (cell) => {
    expect(parseCsv(`${cell},1`, ',').rows).toEqual([[cell, '1']]);
  },
);

it('accepts a space before a quoted cell', () => {
  expect(parseCsv('a, "b, c"', ',').rows).toEqual([['a', 'b, c']]);
});

it('reports a quote that a later row would otherwise close', () => {
  expect(parseCsv('name\n"Ivy,1\nWren,"Lake, North"', ',').unclosedQuoteRowNumber).toBe(2);
});
