// A house under construction with one record of each kind.
import { createFundReceipt } from '../../features/budget/services/fundReceiptService';
import { createDiaryEntry } from '../../features/diary/services/diaryService';
import { createDelivery } from '../../features/materials/services/deliveryService';
import { createMaterial } from '../../features/materials/services/materialService';
import { createStockMove } from '../../features/materials/services/stockMoveService';
import { createAdjustment } from '../../features/payments/services/adjustmentService';
import { createPhotos } from '../../features/photos/services/photoService';
import { importSheet } from './expenseSheets';
import { createPaymentFixture } from './paymentFixtures';
import { createDraftImage, writeCacheFile } from './testDeps';

/** Resolves to the payment fixture, the ids of the records, and valid inputs for further writes. */
export async function createConstructionFixture() {
  const fixture = await createPaymentFixture();
  const { deps, houseId, vendor } = fixture;
  const bill = { ...vendor, category: 'Cement', amountPaise: 10_000 };
  const { id: scheduleId, installments } = await fixture.addContract();
  const { id: materialId } = await createMaterial(deps, { houseId, name: 'Cement', unit: 'bags' });
  const delivery = { ...bill, materialId, qty: 10, payment: 'Now' };
  const crews = [{ trade: 'Mason', workers: 2, ratePaise: 90_000, contactId: vendor.contactId }];
  const photos = await createPhotos(deps, { houseId, attachments: [await createDraftImage(deps)] });
  return {
    ...fixture,
    bill,
    delivery,
    scheduleId,
    materialId,
    installmentId: installments[0].id,
    expenseId: (await fixture.addExpense()).id,
    purchaseId: (await fixture.addPurchase()).id,
    adjustmentId: (await createAdjustment(deps, { scheduleId, amountPaise: 100 })).id,
    receiptId: (await createFundReceipt(deps, { houseId, amountPaise: 100 })).id,
    deliveryId: (await createDelivery(deps, delivery)).id,
    moveId: (await createStockMove(deps, { materialId, qty: 1 })).id,
    entryId: (await createDiaryEntry(deps, { houseId, date: '2027-01-06', crews })).id,
    importId: (await importSheet(deps, houseId, ['Date,Amount', '3/4/26,50'])).id,
    photoIds: photos.map((photo) => photo.id),
    draftImage: await createDraftImage(deps),
    imageUri: await writeCacheFile(deps, 'image bytes'),
  };
}
