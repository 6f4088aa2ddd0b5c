// Application dependencies for Jest and the benchmark.
import fs from 'node:fs';
import path from 'node:path';
import { openDeps } from '../../services/deps';
import createNodeFiles from './nodeFiles';
import createNodeImageProcessor from './nodeImageProcessor';
import createNodeNotifications from './nodeNotifications';
import createNodeSecureStore from './nodeSecureStore';
import createNodeSqlite from './nodeSqlite';

export function createNodeAdapters({
  dataDirectory,
  getCurrentTime = () => new Date(),
  getMonotonicTimeMs = () => performance.now(),
}) {
  fs.mkdirSync(dataDirectory, { recursive: true });
  const files = createNodeFiles(dataDirectory);
  const clock = { getCurrentTime, getMonotonicTimeMs };
  return {
    clock,
    files,
    imageProcessor: createNodeImageProcessor(files),
    secureStore: createNodeSecureStore(path.join(dataDirectory, 'secureStore')),
    notifications: createNodeNotifications(path.join(dataDirectory, 'notifications.json'), clock),
    sqlite: createNodeSqlite(path.join(dataDirectory, 'plinthbook.db')),
  };
}

/**
 * Resolves to deps on a migrated database file in options.dataDirectory.
 * @param options.getCurrentTime Returns a Date.
 * @param options.getMonotonicTimeMs Returns milliseconds that never decrease.
 * @param options.migrations Replaces the app's migrations.
 */
export function createNodeDeps(options) {
  return openDeps(createNodeAdapters(options), options.migrations);
}
