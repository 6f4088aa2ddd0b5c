// Every released database and backup in formats/<version>/ must open whole in every later version.
// The expected rows and files are read from each archive with jszip, and not through the app.
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import JSZip from 'jszip';
import sql from 'sql-template-tag';
import { restoreBackup } from '../features/backup/services/restoreBackup';
import { getBudgetSummary } from '../features/budget/services/budgetService';
import { getMediaUri } from '../services/attachments/mediaFiles';
import { MIGRATIONS } from '../services/database/migrations';
import { listDraftRoutes } from '../services/drafts';
import { createTemporaryDirectory, createTestDeps, dumpTables } from './support/testDeps';

// The budget summary of the first house, by version.
const EXPECTED_SUMMARIES = { 1: { spentPaise: 7931100, owedPaise: 110500000 } };

describe.each(MIGRATIONS.map((_, index) => index + 1))('format version %i', (version) => {
  const fixtureDirectory = path.join(__dirname, 'formats', String(version));
  const archivePath = path.join(fixtureDirectory, 'backup.zip');

  function openDatabaseCopy(migrations) {
    const dataDirectory = createTemporaryDirectory();
    fs.cpSync(fixtureDirectory, dataDirectory, { recursive: true });
    return createTestDeps({ dataDirectory, migrations });
  }

  async function expectWholeContent(deps) {
    const zip = await JSZip.loadAsync(fs.readFileSync(archivePath));
    const actualTables = await dumpTables(deps);
    for (const entry of zip.file(/^tables\//)) {
      const lines = (await entry.async('string')).split('\n').filter(Boolean);
      expect([entry.name, lines.length > 0]).toEqual([entry.name, true]);
      const actualRows = actualTables[path.basename(entry.name, '.jsonl')];
      expect(actualRows).toHaveLength(lines.length);
      for (const line of lines) {
        const actualValues = JSON.parse(
          JSON.stringify(actualRows, (_, value) => (typeof value === 'boolean' ? Number(value) : value)),
        );
        expect(actualValues).toContainEqual(expect.objectContaining(JSON.parse(line)));
      }
    }

    const mediaPaths = actualTables.attachments.flatMap((row) => [row.path, row.thumbnailPath]).filter(Boolean);
    expect(zip.file(/^media\//)).toHaveLength(mediaPaths.length);
    for (const mediaPath of mediaPaths) {
      expect(await deps.files.readBase64(getMediaUri(deps, mediaPath))).toBe(
        await zip.file(`media/${mediaPath}`).async('base64'),
      );
    }
    expect(await getBudgetSummary(deps, actualTables.houses[0].id)).toMatchObject(EXPECTED_SUMMARIES[version]);
  }

  it('opens the database with every row, file and draft', async () => {
    const deps = await openDatabaseCopy();
    await expectWholeContent(deps);
    expect(await listDraftRoutes(deps)).toHaveLength(1);
  });

  it('restores the backup with every row and file', async () => {
    const deps = await createTestDeps();
    await restoreBackup(deps, { uri: pathToFileURL(archivePath).href });
    await expectWholeContent(deps);
  });

  it('has the schema that its migrations still create', async () => {
    const migrations = MIGRATIONS.slice(0, version);
    const readSchema = (deps) => deps.database.getAll(sql`SELECT name, sql FROM sqlite_schema ORDER BY name`);
    expect(await readSchema(await createTestDeps({ migrations }))).toEqual(
      await readSchema(await openDatabaseCopy(migrations)),
    );
  });
});
