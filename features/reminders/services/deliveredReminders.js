// Reads and writes the rows of deliveredReminders: `{ identifier, dueDate, fireTimeMs }`.
import sql from 'sql-template-tag';
import { insertRecords } from '../../../services/database/records';
import { runDeviceTransaction } from '../../../services/database/transactions';

export function listDeliveredReminders(deps) {
  return deps.database.getAll(sql`SELECT identifier, dueDate, fireTimeMs FROM deliveredReminders`);
}

export function replaceDeliveredReminders(deps, deliveries) {
  return runDeviceTransaction(deps, async (deps) => {
    await deps.database.run(sql`DELETE FROM deliveredReminders`);
    await insertRecords(deps, 'deliveredReminders', deliveries);
  });
}
