// After Android recreates the activity, every picker launch rejects until the process restarts.
import { AppError } from '../utils/errors';

/** Returns an AppError that asks for a restart if error is that rejection, and error itself otherwise. */
export function translateLauncherError(error) {
  if (!/unregistered ActivityResultLauncher/.test(error.message)) return error;
  return new AppError('The ActivityResultLauncher is unregistered', {
    userMessage: 'Close Plinthbook fully and open it again, then try once more. What you typed is kept.',
    cause: error,
  });
}
