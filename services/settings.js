// JSON values by key. Settings are part of a backup; device state is not.
import sql from 'sql-template-tag';
import { quoteIdentifier } from './database/records';
import { runDeviceTransaction, runTransaction } from './database/transactions';

function readValue(deps, table, key) {
  return deps.database.getJson(sql`SELECT value FROM ${quoteIdentifier(table)} WHERE key = ${key}`);
}

async function writeValue(deps, table, key, value) {
  await deps.database.run(sql`
    INSERT INTO ${quoteIdentifier(table)} (key, value) VALUES (${key}, ${JSON.stringify(value)})
    ON CONFLICT (key) DO UPDATE SET value = excluded.value`);
}

/** Resolves to the value of the setting, or null if it has none. */
export function getSetting(deps, key) {
  return readValue(deps, 'settings', key);
}

export function setSetting(deps, key, value) {
  return runTransaction(deps, (deps) => writeValue(deps, 'settings', key, value));
}

/** Resolves to the device state for key, or null if there is none. */
export function getDeviceState(deps, key) {
  return readValue(deps, 'deviceState', key);
}

export function setDeviceState(deps, key, value) {
  return runDeviceTransaction(deps, (deps) => writeValue(deps, 'deviceState', key, value));
}
