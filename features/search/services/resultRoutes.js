// The screen that a search result opens. A document has none: DocumentRow opens the viewer itself.
import { ROUTES } from '../../../constants/routes';
import { getWarrantyRoute } from '../../warranties/services/warrantyQueries';

const ROUTE_BUILDERS = {
  Contact: ({ id }) => ({ name: ROUTES.contactDetail, params: { contactId: id } }),
  Material: ({ id }) => ({ name: ROUTES.materialDetail, params: { materialId: id } }),
  Appliance: ({ id }) => ({ name: ROUTES.applianceDetail, params: { applianceId: id } }),
  Expense: ({ id }) => ({ name: ROUTES.expenseForm, params: { expenseId: id } }),
  Contract: ({ id }) => ({ name: ROUTES.scheduleDetail, params: { scheduleId: id } }),
  Purchase: ({ id }) => ({ name: ROUTES.purchaseForm, params: { purchaseId: id } }),
  FundReceipt: ({ id }) => ({ name: ROUTES.fundReceiptForm, params: { recordId: id } }),
  DiaryEntry: ({ id }) => ({ name: ROUTES.diaryEntry, params: { entryId: id } }),
  Photo: ({ id, query }) => ({ name: ROUTES.photoViewer, params: { photoId: id, filter: { query } } }),
  StockMove: ({ id, kind }) =>
    kind === 'Receipt'
      ? { name: ROUTES.deliveryForm, params: { moveId: id } }
      : { name: ROUTES.stockMoveForm, params: { kind, recordId: id } },
  Warranty: getWarrantyRoute,
  MaintenanceEntry: ({ id }) => ({ name: ROUTES.maintenanceForm, params: { recordId: id } }),
  Amc: ({ id }) => ({ name: ROUTES.amcForm, params: { recordId: id } }),
  UtilityConnection: ({ id }) => ({ name: ROUTES.connectionDetail, params: { connectionId: id } }),
  UtilityBill: ({ id }) => ({ name: ROUTES.utilityBillForm, params: { recordId: id } }),
  ParkingSlot: ({ id }) => ({ name: ROUTES.parkingForm, params: { recordId: id } }),
  Estimate: ({ id }) => ({ name: ROUTES.estimate, params: { estimateId: id } }),
};

/** Returns `{ name, params }` for a row of searchRecords. */
export function getResultRoute(row) {
  const { name, params } = ROUTE_BUILDERS[row.recordType](row);
  return { name, params: { houseId: row.houseId, ...params } };
}
