// Records of every searchable type, for the Jest tests of the search across records.
import { createAppliance } from '../../features/appliances/services/applianceService';
import { createEstimate } from '../../features/calculators/services/estimateService';
import { createContact } from '../../features/contacts/services/contactService';
import { createDiaryEntry } from '../../features/diary/services/diaryService';
import { createExpense } from '../../features/expenses/services/expenseService';
import { completeHouse, createHouse } from '../../features/houses/services/houseService';
import { createAmc } from '../../features/maintenance/services/amcService';
import { createMaintenanceEntry } from '../../features/maintenance/services/maintenanceService';
import { createMaterial } from '../../features/materials/services/materialService';
import { createStockMove } from '../../features/materials/services/stockMoveService';
import { createPurchase } from '../../features/payments/services/creditService';
import { createSchedule } from '../../features/payments/services/scheduleService';
import { createPhotos } from '../../features/photos/services/photoService';
import { createWarranty } from '../../features/warranties/services/warrantyService';
import { createDraftImage } from './testDeps';
import { importFakePdf } from './testDocuments';

async function createConstructionRecords(deps, vendor, text, date) {
  const { houseId } = vendor;
  const bill = { ...vendor, date, category: 'Cement', amountPaise: 10_000, note: text };
  const material = await createMaterial(deps, { houseId, name: text, unit: 'bags' });
  await createStockMove(deps, { materialId: material.id, qty: 5, date, note: text });
  await createContact(deps, { houseId, name: text });
  await importFakePdf(deps, { houseId, fileName: `${text}.pdf`, pageTexts: [''] });
  await createExpense(deps, bill);
  await createPurchase(deps, bill);
  await createSchedule(deps, {
    ...vendor,
    date,
    title: text,
    category: 'Labour',
    totalPaise: 50_000,
    installments: [{ amountPaise: 50_000 }],
  });
  await createDiaryEntry(deps, { houseId, date, issues: text });
  await createPhotos(deps, { houseId, date, caption: text, attachments: [await createDraftImage(deps)] });
  await createEstimate(deps, { houseId, name: text, calculator: 'Emi' });
}

async function createHomeRecords(deps, houseId, text, date) {
  await createAppliance(deps, { houseId, name: 'Pump', serial: text });
  await createWarranty(deps, { houseId, item: 'Terrace', note: text, end: '2030-01-01' });
  await createMaintenanceEntry(deps, { houseId, date, category: 'Painting', costPaise: 100, note: text });
  await createAmc(deps, { houseId, provider: text });
}

/** Resolves to the id of a Completed house that has, for each of dates, one record of every type with text in it. */
export async function createSearchableHouse(deps, { name, text, dates = ['2027-01-05'] }) {
  const { id: houseId } = await createHouse(deps, { name, startDate: '2026-06-01' });
  const vendor = { houseId, contactId: (await createContact(deps, { houseId, name: 'Marutham' })).id };
  for (const date of dates) await createConstructionRecords(deps, vendor, `${text} ${date}`, date);
  await completeHouse(deps, { houseId });
  for (const date of dates) await createHomeRecords(deps, houseId, text, date);
  return houseId;
}
