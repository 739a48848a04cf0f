import { normalizeText } from '../text';
import type { AthleteDetails } from './athlete';

/** Accepted headers in order of preference, in lower case with only their letters. */
const HEADERS = {
  name: [
    'name',
    'fullname',
    'athletename',
    'runnername',
    'studentname',
    'athlete',
    'runner',
    'student',
  ],
  firstName: ['firstname', 'first', 'givenname', 'forename', 'athletefirstname', 'fname'],
  lastName: ['lastname', 'last', 'surname', 'familyname', 'athletelastname', 'lname'],
  team: ['team', 'teamname', 'school', 'schoolname', 'club', 'clubname'],
  bibNumber: ['bib', 'bibnumber', 'bibno', 'bibnum', 'bibnr'],
};

/** The index of each column, or -1 when the file lacks it. */
export type RosterColumns = Record<keyof typeof HEADERS, number>;

/** Returns the columns that `cells` name, or null when they name no column for an athlete's name. */
export function findColumns(cells: string[]): RosterColumns | null {
  const keys = cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const findIndex = (headers: string[]): number =>
    headers.map((header) => keys.indexOf(header)).find((index) => index !== -1) ?? -1;

  const name = findIndex(HEADERS.name);
  const firstName = findIndex(HEADERS.firstName);
  if (name === -1 && firstName === -1) return null;
  return {
    name,
    firstName,
    lastName: findIndex(HEADERS.lastName),
    team: findIndex(HEADERS.team),
    bibNumber: findIndex(HEADERS.bibNumber),
  };
}

export function countColumns(columns: RosterColumns): number {
  return Object.values(columns).filter((index) => index !== -1).length;
}

function readName(name: string, firstName: string, lastName: string): string {
  if (firstName && lastName) return `${firstName} ${lastName}`;
  // Beside a single part, as in "Name, Surname", the name column holds the rest or the whole.
  const isWholeName = name.includes(' ') && name.includes(firstName || lastName);
  return isWholeName ? name : normalizeText(`${firstName} ${name} ${lastName}`);
}

export function readAthlete(cells: string[], columns: RosterColumns): AthleteDetails {
  const readCell = (index: number): string => normalizeText(cells[index] ?? '');
  return {
    name: readName(readCell(columns.name), readCell(columns.firstName), readCell(columns.lastName)),
    team: readCell(columns.team) || null,
    bibNumber: readCell(columns.bibNumber) || null,
  };
}
