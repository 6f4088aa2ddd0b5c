// Writes the crews of an entry, and keeps settled ones fixed.
import { deleteRecord, insertRecord, updateRecord } from '../../../services/database/records';
import { formatDate } from '../../../utils/dates';
import { AppError } from '../../../utils/errors';
import { calculatePricePaise, toThousandths } from '../../../utils/quantities';
import { assertContactAvailable } from '../../contacts/services/contactService';

const SETTLED_FIELD_NAMES = ['id', 'trade', 'workers', 'ratePaise', 'contactId'];

export class SettledDayError extends AppError {
  /** @param consequence Completes the owner's message, such as `its date cannot be changed`. */
  constructor(entry, consequence) {
    super(`The write would change settled wages of diary entry ${entry.id}`, {
      userMessage: `The wages for ${formatDate(entry.date)} are settled, so ${consequence}. Delete that settlement in Wages first.`,
    });
    this.name = 'SettledDayError';
  }
}

export const isCrewSettled = (crew) => Boolean(crew.purchaseId);

/** Returns the diaryCrews columns, without id and purchaseId, of a validated crew of entry. */
export function toCrewColumns(entry, { trade, workers, ratePaise = null, contactId = null }) {
  const workerThousandths = toThousandths(workers);
  const wagePaise = calculatePricePaise(workers, ratePaise ?? 0);
  return { houseId: entry.houseId, diaryId: entry.id, trade, workerThousandths, ratePaise, wagePaise, contactId };
}

/** A further crew for a settled payee is refused too, because it would put the day on a second wage sheet. */
function assertSettledCrewsUnchanged(entry, crews, storedCrews) {
  const hasMatch = (candidates, crew, fieldNames) =>
    candidates.some((candidate) => fieldNames.every((fieldName) => candidate[fieldName] === crew[fieldName]));
  const settledCrews = storedCrews.filter(isCrewSettled);
  const isAddedToSettledPayee = (crew) =>
    hasMatch(settledCrews, crew, ['contactId']) && !hasMatch(storedCrews, crew, ['id', 'contactId']);
  if (settledCrews.some((crew) => !hasMatch(crews, crew, SETTLED_FIELD_NAMES)) || crews.some(isAddedToSettledPayee)) {
    throw new SettledDayError(entry, 'those workers cannot be changed');
  }
}

/**
 * Replaces storedCrews with the members of crews that have workers. Needs the deps of a transaction.
 * @throws {SettledDayError}
 */
export async function saveCrews(deps, entry, crews, storedCrews) {
  const presentCrews = crews.filter((crew) => crew.workers > 0);
  assertSettledCrewsUnchanged(entry, presentCrews, storedCrews);
  for (const { id } of storedCrews) {
    if (!presentCrews.some((crew) => crew.id === id)) await deleteRecord(deps, 'diaryCrews', id);
  }
  for (const crew of presentCrews) {
    const columns = toCrewColumns(entry, crew);
    const storedCrew = storedCrews.find(({ id }) => id === crew.id);
    await assertContactAvailable(deps, columns.contactId, entry.houseId);
    if (!storedCrew) await insertRecord(deps, 'diaryCrews', columns);
    else if (!isCrewSettled(storedCrew)) await updateRecord(deps, 'diaryCrews', crew.id, columns);
  }
}
