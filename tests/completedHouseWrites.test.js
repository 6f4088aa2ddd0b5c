import { saveCategoryBudgets } from '../features/budget/services/categoryBudgetService';
import { createFundReceipt, fundReceiptRecord } from '../features/budget/services/fundReceiptService';
import { applyBudgetPlan, applyHouseBudget } from '../features/calculators/services/planService';
import { createDiaryEntry, deleteDiaryEntry, updateDiaryEntry } from '../features/diary/services/diaryService';
import { settleWages } from '../features/diary/services/wageService';
import { undoExpenseImport } from '../features/expenseImport/services/importUndo';
import { createExpense, deleteExpense, updateExpense } from '../features/expenses/services/expenseService';
import { completeHouse } from '../features/houses/services/houseService';
import { createDelivery, deleteDelivery, updateDelivery } from '../features/materials/services/deliveryService';
import { createMaterial, materialRecord, setMaterialArchived } from '../features/materials/services/materialService';
import { saveReconciledStockEntry } from '../features/materials/services/openingStock';
import { createStockMove, deleteStockMove, saveStockEntry } from '../features/materials/services/stockMoveService';
import { createAdjustment, deleteAdjustment, updateAdjustment } from '../features/payments/services/adjustmentService';
import { createBillEntry, updateBillEntry } from '../features/payments/services/billEntryService';
import * as creditService from '../features/payments/services/creditService';
import { deleteInstallment } from '../features/payments/services/installmentService';
import { linkExpenses } from '../features/payments/services/paymentService';
import { createSchedule, deleteSchedule, updateSchedule } from '../features/payments/services/scheduleService';
import { savePhotoFormValues } from '../features/photos/services/photoForm';
import { createPhotos, deletePhotos, importPhoto, updatePhotos } from '../features/photos/services/photoService';
import { createConstructionFixture } from './support/constructionFixtures';
import { importSheet } from './support/expenseSheets';
import { dumpTables, listStoredFiles } from './support/testDeps';
import { listWriteServiceNames } from './support/writeServices';

// Names of the other write services, by the reason why they are not in buildRefusedWrites.
const EXEMPT_SERVICES = {
  // features/payments/services/completedHouse.test.js tests their limits.
  owedAmounts: 'recordPayment setInstallmentDueDate settleSchedule',
  houses: 'createHouse updateHouse completeHouse deleteHouse',
  contacts: 'createContact updateContact setContactArchived deleteContact mergeContacts',
  documents: `documentRecord insertDocument importDocument createScannedDocument deleteDocument
    retryTextExtraction extractPendingDocuments`,
  estimates: 'createEstimate updateEstimate deleteEstimate',
  homeRecords: `maintenanceRecord createMaintenanceEntry dismissNextService amcRecord createAmc dismissAmcRenewal
    applianceRecord createAppliance warrantyRecord createWarranty connectionRecord createUtilityConnection
    utilityBillRecord createUtilityBill markBillPaid setBillSkipped parkingSlotRecord createParkingSlot`,
  backups: 'recordBackup confirmBackup restoreBackup recoverFromBackup rebuildDatabase loadTable',
  reminders: 'syncReminders startReminderAutoSync replaceDeliveredReminders',
  stepsOfOtherServices: `ensureCreditAccount writeStockMove removeStockMove saveCrews saveMainWarranty linkPredecessor
    deleteImportMarker mergeImportMarkers defineHouseRecord subtractOpeningOverlap`,
};

/** Maps the name of each construction write service to one call of it, or to a list of calls. */
function buildRefusedWrites(fixture) {
  const { deps, houseId, vendor, bill, expenseId, scheduleId, purchaseId, materialId, deliveryId, photoIds } = fixture;
  const changes = { note: 'Changed' };
  const listRecordWrites = (record, id, fields) => [
    () => record.create(deps, { houseId, ...fields }),
    () => record.update(deps, id, fields),
    () => record.remove(deps, id),
  ];
  return {
    applyHouseBudget: () => applyHouseBudget(deps, houseId, 100),
    applyBudgetPlan: () => applyBudgetPlan(deps, houseId, [{ category: 'Sand', amountPaise: 100 }]),
    saveCategoryBudgets: () => saveCategoryBudgets(deps, houseId, { Sand: 100 }),
    createFundReceipt: () => createFundReceipt(deps, { houseId, amountPaise: 200 }),
    fundReceiptRecord: listRecordWrites(fundReceiptRecord, fixture.receiptId, { amountPaise: 200 }),

    createExpense: () => createExpense(deps, bill),
    updateExpense: () => updateExpense(deps, expenseId, changes),
    deleteExpense: () => deleteExpense(deps, expenseId),
    createBillEntry: () => createBillEntry(deps, bill),
    updateBillEntry: () => updateBillEntry(deps, expenseId, { ...bill, scheduleId: null }),
    importExpenseRows: () => importSheet(deps, houseId, ['Date,Amount', '4/4/26,70']),
    undoExpenseImport: () => undoExpenseImport(deps, fixture.importId),

    createSchedule: () => createSchedule(deps, { ...vendor, totalPaise: 100 }),
    updateSchedule: () => updateSchedule(deps, scheduleId, { title: 'Changed' }),
    deleteSchedule: () => deleteSchedule(deps, scheduleId),
    deleteInstallment: () => deleteInstallment(deps, fixture.installmentId),
    linkExpenses: () => linkExpenses(deps, { scheduleId, expenseIds: [expenseId] }),
    createAdjustment: () => createAdjustment(deps, { scheduleId, amountPaise: 100 }),
    updateAdjustment: () => updateAdjustment(deps, fixture.adjustmentId, changes),
    deleteAdjustment: () => deleteAdjustment(deps, fixture.adjustmentId),
    createAdvance: () => creditService.createAdvance(deps, bill),
    createPurchase: () => creditService.createPurchase(deps, bill),
    updatePurchase: () => creditService.updatePurchase(deps, purchaseId, changes),
    deletePurchase: () => creditService.deletePurchase(deps, purchaseId),

    createDiaryEntry: () => createDiaryEntry(deps, { houseId, workDone: 'Painting' }),
    updateDiaryEntry: () => updateDiaryEntry(deps, fixture.entryId, { workDone: 'Changed' }),
    deleteDiaryEntry: () => deleteDiaryEntry(deps, fixture.entryId),
    settleWages: () => settleWages(deps, vendor),

    importPhoto: () => importPhoto(deps, { uri: fixture.imageUri }, { houseId }),
    createPhotos: () => createPhotos(deps, { houseId, attachments: [fixture.draftImage] }),
    updatePhotos: () => updatePhotos(deps, photoIds, { caption: 'Changed' }),
    savePhotoFormValues: () => savePhotoFormValues(deps, photoIds, { caption: 'Changed' }),
    deletePhotos: () => deletePhotos(deps, photoIds),

    createMaterial: () => createMaterial(deps, { houseId, name: 'Putty', unit: 'bags' }),
    materialRecord: listRecordWrites(materialRecord, materialId, { name: 'Putty', unit: 'bags' }),
    setMaterialArchived: () => setMaterialArchived(deps, materialId, true),
    createStockMove: () => createStockMove(deps, { materialId, qty: -1 }),
    saveStockEntry: () => saveStockEntry(deps, changes, fixture.moveId),
    saveReconciledStockEntry: () => saveReconciledStockEntry(deps, changes, fixture.moveId),
    deleteStockMove: () => deleteStockMove(deps, fixture.moveId),
    createDelivery: () => createDelivery(deps, fixture.delivery),
    updateDelivery: () => updateDelivery(deps, deliveryId, changes),
    deleteDelivery: ['Both', 'Stock', 'Bill'].map((scope) => () => deleteDelivery(deps, deliveryId, scope)),
  };
}

it('classifies every write service, and refuses each construction write on a Completed house', async () => {
  const fixture = await createConstructionFixture();
  const { deps, houseId } = fixture;
  const refusedWrites = buildRefusedWrites(fixture);
  const exemptNames = Object.values(EXEMPT_SERVICES).flatMap((names) => names.split(/\s+/));
  // A new write service belongs in buildRefusedWrites or in EXEMPT_SERVICES.
  expect(listWriteServiceNames()).toEqual([...Object.keys(refusedWrites), ...exemptNames].sort());

  await completeHouse(deps, { houseId });
  const expectedState = [await dumpTables(deps), listStoredFiles(deps)];
  for (const [serviceName, writes] of Object.entries(refusedWrites)) {
    for (const runWrite of [writes].flat()) {
      const [{ reason }] = await Promise.allSettled([runWrite()]);
      expect(`${serviceName}: ${reason}`).toContain('HouseStatusError');
    }
  }
  expect([await dumpTables(deps), listStoredFiles(deps)]).toEqual(expectedState);
});
