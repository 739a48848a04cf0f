import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { buildAthlete } from '@dev/sampleData/builders';
import expectedResults from '@test/fixtures/rosters/expected.json';

import { createRange } from '../collections';
import { InputError } from '../InputError';
import { createImportPreview } from './importPreview';

function previewText(text: string) {
  return createImportPreview(Buffer.from(text), []);
}

function previewFixture(fileName: string) {
  return createImportPreview(readFileSync(`test/fixtures/rosters/${fileName}`), []);
}

function createRosterText(rowCount: number) {
  return ['name', ...createRange(rowCount).map((index) => `Athlete ${index}`)].join('\n');
}

const fixtures = Object.entries(expectedResults);

it.each(fixtures.filter(([, expected]) => !('error' in expected)))(
  'previews %s',
  (fileName, expected) => {
    const { validRows, rejectedRows, skippedRows } = previewFixture(fileName);

    expect({
      validRows: validRows.map((row) => row.details),
      rejectedRowNumbers: rejectedRows.map((row) => row.rowNumber),
      skippedRowNumbers: skippedRows.map((row) => row.rowNumber),
    }).toEqual(expected);
  },
);

it.each(
  fixtures.flatMap(([fileName, expected]) =>
    'error' in expected ? [[fileName, expected.error]] : [],
  ),
)('refuses %s for its %s', (fileName, cause) => {
  expect(() => previewFixture(fileName)).toThrow(cause);
});

it.each([
  ['reordered synonyms', 'Bib Number,Grade,CLUB,Full  Name\n7,9,Lake,Ivy Chen'],
  [
    'semicolons under a title with a comma',
    'Roster, spring\nAthlete;School;Bib #\nIvy Chen;Lake;7',
  ],
  ['quoted semicolon cells', '"name";"team";"bib"\n"Ivy Chen";"Lake";"7"'],
  ['a title that is also a header word', 'Athlete\nname,team,bib\nIvy Chen,Lake,7'],
  ['name and surname columns', 'Name\tSurname\tTeam\tBib\nIvy\tChen\tLake\t7'],
  ['a whole name beside a last name', 'name,last name,team,bib\nIvy Chen,Chen,Lake,7'],
  ['an athlete number beside the name parts', 'Athlete #,First,Last,Team,Bib\n31,Ivy,Chen,Lake,7'],
  ['a repeated header', 'name,team,bib\nIvy Chen,Lake,7\nname,team,bib'],
  ['non-breaking spaces', 'name,team,bib\n\u00A0Ivy\u00A0Chen,Lake ,7'],
])('reads a file with %s', (_title, text) => {
  expect(previewText(text).validRows.map((row) => row.details)).toEqual([
    { name: 'Ivy Chen', team: 'Lake', bibNumber: '7' },
  ]);
});

it('skips a name that differs from an athlete only in case and Unicode form', () => {
  const { skippedRows } = createImportPreview(Buffer.from('name\nZOE\u0308'), [
    buildAthlete('Zoë'),
  ]);

  expect(skippedRows).toMatchObject([{ reason: 'Already on your roster.' }]);
});

it('numbers rows as a spreadsheet does', () => {
  const { rejectedRows } = previewText('sep=;\nname;notes\nIvy;"two\nlines"\n\n;late');

  expect(rejectedRows).toMatchObject([{ rowNumber: 4 }]);
});

it('keeps the comma in a name of a one-column file', () => {
  expect(previewText('name\nChen, Ivy').validRows).toMatchObject([
    { details: { name: 'Chen, Ivy' } },
  ]);
});

it('rejects a row whose unquoted comma would shift its columns', () => {
  expect(previewText('name,team,bib\nWren Park,Lake, North,12').rejectedRows).toMatchObject([
    { rowNumber: 2 },
  ]);
});

it('rejects a separator line', () => {
  expect(previewText('name\nIvy\n-----').rejectedRows).toMatchObject([
    { reason: 'The name has no letters.' },
  ]);
});

it('refuses UTF-16 without a byte order mark', () => {
  expect(() => createImportPreview(Buffer.from('name\nIvy', 'utf16le'), [])).toThrow(
    'not plain text',
  );
});

it('accepts 500 rows', () => {
  expect(previewText(createRosterText(500)).validRows).toHaveLength(500);
});

it('refuses 501 rows', () => {
  expect(() => previewText(createRosterText(501))).toThrow('This file has 501 rows');
});

it('refuses a workbook', () => {
  expect(() => previewText('PK\u0003\u0004name')).toThrow('spreadsheet workbook');
});

it('gives a preview or a named refusal for any bytes', () => {
  const prefixArbitrary = fc.constantFrom('', 'name,team\n', 'sep="\n', '\xFF\xFE');

  fc.assert(
    fc.property(
      prefixArbitrary,
      fc.uint8Array({ maxLength: 400, size: 'max' }),
      (prefix, bytes) => {
        try {
          createImportPreview(Buffer.concat([Buffer.from(prefix, 'latin1'), bytes]), []);
        } catch (error) {
          expect(error).toBeInstanceOf(InputError);
        }
      },
    ),
    { numRuns: 1000 },
  );
});
