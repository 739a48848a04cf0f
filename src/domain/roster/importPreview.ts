import { describeDuplicate, type Athlete } from './athlete';
import { readRosterRows, type RosterRow } from './rosterFile';
import { getNameKey, validateName } from '../names';

export interface ExcludedRow extends RosterRow {
  reason: string;
}

export interface ImportPreview {
  validRows: RosterRow[];
  /** Rows with an invalid name or too many cells. */
  rejectedRows: ExcludedRow[];
  /** Rows that repeat an athlete or an earlier row. */
  skippedRows: ExcludedRow[];
}

function getRejectReason({ details, hasExtraCells }: RosterRow): string | null {
  if (hasExtraCells) {
    return 'It has more columns than the heading. Put quotes around text with a comma.';
  }
  // A separator line such as "-----" is no athlete.
  if (/^[^\p{L}\p{N}]+$/u.test(details.name)) return 'The name has no letters.';
  return validateName(details.name);
}

/** Sorts the rows of a roster file into valid, rejected and skipped, or throws an InputError. */
export function createImportPreview(bytes: Uint8Array, athletes: Athlete[]): ImportPreview {
  const preview: ImportPreview = { validRows: [], rejectedRows: [], skippedRows: [] };
  const skipReasons = new Map(
    athletes.map((athlete) => [getNameKey(athlete.name), describeDuplicate(athlete)]),
  );

  for (const row of readRosterRows(bytes)) {
    const nameKey = getNameKey(row.details.name);
    const rejectReason = getRejectReason(row);
    const skipReason = skipReasons.get(nameKey);
    if (rejectReason) {
      preview.rejectedRows.push({ ...row, reason: rejectReason });
    } else if (skipReason) {
      preview.skippedRows.push({ ...row, reason: skipReason });
    } else {
      preview.validRows.push(row);
      skipReasons.set(nameKey, `Same name as row ${row.rowNumber}.`);
    }
  }
  return preview;
}
