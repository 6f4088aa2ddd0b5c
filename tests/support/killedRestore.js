// Restores a backup and sends SIGKILL to its own process during that.
// Arguments: the data directory, the backup's URI, and the index of the file or database call that is not reached.
import { createNodeAdapters } from '../../dev/node/createNodeDeps';
import { restoreBackup } from '../../features/backup/services/restoreBackup';
import { openDeps } from '../../services/deps';
import { interceptAdapters } from './callInterceptor';

async function restoreUntilKilled(dataDirectory, uri, killIndex) {
  const interceptor = {};
  const deps = await openDeps(interceptAdapters(createNodeAdapters({ dataDirectory }), interceptor));
  let callIndex = 0;
  interceptor.onCall = () => callIndex++ === Number(killIndex) && process.kill(process.pid, 'SIGKILL');
  await restoreBackup(deps, { uri });
}

restoreUntilKilled(...process.argv.slice(2));
