// The reasons for which a file is refused as a backup.
import { MAX_BACKUP_ENTRY_COUNT } from '../../../constants/limits';
import { AppError } from '../../../utils/errors';
import { formatNumber } from '../../../utils/numbers';

const USER_MESSAGES = {
  notZip: 'This is not a backup file. Choose the .zip file whose name starts with “Plinthbook-backup”.',
  foreignZip: 'This zip file is not a Plinthbook backup. Choose the one whose name starts with “Plinthbook-backup”.',
  multipleBackups: 'This zip file holds more than one backup. Choose a file with just one.',
  encrypted: 'This zip file has a password. Choose the original backup, or zip it again without a password.',
  unreadable: 'This file could not be read. Save it to this phone first, then choose it again.',
  truncated: 'This file is cut short. It may not have finished copying. Copy or download it again.',
  corrupt: 'This backup is damaged or was changed after it was made. Try another copy of it.',
  newerVersion: 'This backup was made by a newer Plinthbook. Update the app to restore it.',
  countMismatch: 'This backup does not hold the number of records and files that it lists. Try another copy of it.',
  unknownTable: 'This backup has a kind of record that Plinthbook does not know. Try the original file.',
  unknownColumn: 'A record in this backup has a detail that Plinthbook does not know. Try the original file.',
  unsafePath: 'This backup tries to put a file outside Plinthbook’s own folder, so it is not safe to restore.',
  tooManyEntries: `This zip file is too large. A backup can hold at most ${formatNumber(MAX_BACKUP_ENTRY_COUNT)} files.`,
};

export class InvalidBackupError extends AppError {
  /** @param reason A key of USER_MESSAGES. */
  constructor(reason, message, cause) {
    super(message, { userMessage: `${USER_MESSAGES[reason]} Nothing on this phone was changed.`, cause });
    this.name = 'InvalidBackupError';
    this.reason = reason;
  }
}

/** @throws {InvalidBackupError} If actualCount differs from the manifest's expectedCount. */
export function assertCountMatches(countName, actualCount, expectedCount) {
  if (actualCount !== expectedCount) {
    throw new InvalidBackupError('countMismatch', `${countName} must be ${expectedCount}, received ${actualCount}`);
  }
}
