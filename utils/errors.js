// Error types. `message` is technical; `userMessage` is what the owner reads.

const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|QuotaExceeded/i;

export class AppError extends Error {
  /**
   * @param message Technical description that names the parameters and values.
   * @param options.userMessage Text for the owner.
   * @param options.field Name of the form field that shows userMessage.
   */
  constructor(message, { userMessage, field, cause }) {
    super(message, { cause });
    this.name = 'AppError';
    this.userMessage = userMessage;
    this.field = field;
  }
}

export class RecordNotFoundError extends AppError {
  constructor(table, id) {
    super(`${table} has no row with id ${id}`, { userMessage: 'This record has been deleted.' });
    this.name = 'RecordNotFoundError';
  }
}

const PERMISSION_MESSAGES = {
  camera: 'Plinthbook needs the camera to take this photo. Allow it in Settings, or carry on without the photo.',
  photos: 'Plinthbook needs access to the photos you choose. Allow it in Settings, or carry on without them.',
  microphone: 'Plinthbook needs the microphone to record a voice note. Allow it in Settings, or carry on without one.',
  notifications: 'Plinthbook needs notifications to remind you of due dates. Allow them in Settings.',
};

export class PermissionDeniedError extends AppError {
  /** @param permission A key of PERMISSION_MESSAGES. */
  constructor(permission, cause) {
    super(`Permission ${permission} is denied`, { userMessage: PERMISSION_MESSAGES[permission], cause });
    this.name = 'PermissionDeniedError';
    this.permission = permission;
  }
}

export class CancelledError extends AppError {
  constructor() {
    super('The operation was cancelled through its signal', { userMessage: 'Cancelled.' });
    this.name = 'CancelledError';
  }
}

/** @throws {CancelledError} If signal is aborted. React Native's AbortSignal has no throwIfAborted. */
export function assertNotCancelled(signal) {
  if (signal?.aborted) throw new CancelledError();
}

/** Returns true if error, or an error in its cause chain, reports a full disk. */
export function isDiskFullError(error) {
  return Boolean(error) && (DISK_FULL_PATTERN.test(`${error.name} ${error.message}`) || isDiskFullError(error.cause));
}

/** Returns the text that the owner reads for error. */
export function getUserMessage(error) {
  if (isDiskFullError(error)) return 'This phone is out of space. Free some space and try again.';
  return error?.userMessage ?? 'That did not work, and nothing was changed. Please try again.';
}
