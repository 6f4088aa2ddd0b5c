// Writes the database, media and backup of the current schema version to tests/formats/. Run it once per migration.
// Usage: npm run build:format-fixture
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ROUTES } from '../constants/routes';
import { generateDemoData } from '../dev/demoData';
import { reduceToSample } from '../dev/demoData/sample';
import { createNodeDeps } from '../dev/node/createNodeDeps';
import { exportBackup } from '../features/backup/services/exportBackup';
import { MIGRATIONS } from '../services/database/migrations';
import { saveDraft } from '../services/drafts';

const FIXTURE_ENTRIES = ['plinthbook.db', 'documents', 'backup.zip'];
// The rows of these tables are parts of another record, and go only with it.
const PART_TABLES = ['attachments', 'diaryCrews', 'documentPages', 'documentWords'];

async function buildFormatFixture() {
  const dataDirectory = path.resolve('tests/formats', String(MIGRATIONS.length));
  if (fs.existsSync(dataDirectory))
    throw new Error(`The fixture of version ${MIGRATIONS.length} exists and must not change`);

  const deps = await createNodeDeps({ dataDirectory, getCurrentTime: () => new Date(2027, 0, 7, 11) });
  const { houseId } = await generateDemoData(deps);
  await reduceToSample(deps, { rowCount: 3, partTableNames: PART_TABLES });
  await saveDraft(deps, { name: ROUTES.expenseForm, params: { houseId } }, { note: 'Unfinished' });
  fs.copyFileSync(fileURLToPath((await exportBackup(deps)).uri), path.join(dataDirectory, 'backup.zip'));
  await deps.database.runExclusive((handle) =>
    handle.executeScript(`
      INSERT INTO deliveredReminders (identifier, dueDate, fireTimeMs) VALUES ('sample', '2027-01-08', 0);
      INSERT INTO pendingFileDeletions (path) VALUES ('media/deleted.jpg');
      VACUUM`),
  );
  await deps.database.close();
  for (const entry of fs.readdirSync(dataDirectory).filter((name) => !FIXTURE_ENTRIES.includes(name))) {
    fs.rmSync(path.join(dataDirectory, entry), { recursive: true });
  }
}

buildFormatFixture();
