// The params with which tests open every route on the demo data.

const CALCULATOR_KEYS = `ConstructionCost BudgetPlan Emi LoanEligibility Interest Concrete Bricks Steel Tiles Flooring
  Paint WaterTank CompoundWall Parking Staircase`.split(/\s+/);
const SHEET_TEXT = 'Date,Particulars,Amount\n02/01/2027,Cement 50 bags,"19,500"\n03/01/2027,,450\n04/01/2027,Sand,\n';
const BACKUP_COUNTS = { houses: 2, expenses: 1200, attachments: 0 };
const BACKUP_MANIFEST = { createdAt: '2027-01-05T04:30:00.000Z', counts: BACKUP_COUNTS, missingAttachmentCount: 1 };

// The enclosing navigator of each route that is not in the root stack.
const PARENT_ROUTES = {
  BuildingTab: 'Tabs',
  HomeTab: 'Tabs',
  CalculatorsTab: 'Tabs',
  Settings: 'Tabs',
  BuildingList: 'BuildingTab',
  HouseDashboard: 'BuildingTab',
  HomeList: 'HomeTab',
  HomeDashboard: 'HomeTab',
};

function toRootRoute(name, params) {
  return name in PARENT_ROUTES ? toRootRoute(PARENT_ROUTES[name], { screen: name, params }) : { name, params };
}

async function loadConstructionParams(getRow, getId) {
  const contract = await getRow('paymentSchedules', "kind = 'Contract'");
  const installment = await getRow('paymentInstallments', `scheduleId = '${contract.id}'`);
  const purchase = await getRow('paymentInstallments', 'purchaseDate IS NOT NULL');
  const adjustment = await getRow('paymentAdjustments');
  const entry = await getRow('diaryEntries', 'id IN (SELECT diaryId FROM diaryCrews)');
  const crew = await getRow('diaryCrews', 'contactId IS NOT NULL AND purchaseId IS NULL');
  const delivery = await getRow('stockMoves', "kind = 'Receipt'");
  const photoId = await getId('photos');
  const estimateId = await getId('calcSnapshots');
  const { id: scheduleId, contactId } = contract;
  return {
    HouseForm: [{ houseId: undefined }, {}],
    ExpenseForm: [{}, { expenseId: await getId('expenses') }],
    FundReceiptForm: [{}, { recordId: await getId('fundReceipts') }],
    ContactDetail: [{ contactId }],
    ContactForm: [{}, { contactId }],
    ScheduleDetail: [{ scheduleId }, { scheduleId: purchase.scheduleId }],
    ContractForm: [{}, { scheduleId }],
    InstallmentForm: [{ scheduleId }, { scheduleId, installmentId: installment.id }],
    PurchaseForm: [{}, { purchaseId: purchase.id }],
    AdjustmentForm: [{ scheduleId }, { scheduleId: adjustment.scheduleId, adjustmentId: adjustment.id }],
    PaymentForm: [{ scheduleId }, { scheduleId, installmentId: installment.id }],
    ExpenseLinking: [{ contactId }],
    Calculator: CALCULATOR_KEYS.map((calculator) => ({ calculator })),
    Estimate: [{ estimateId }],
    EstimateForm: [{ estimateId }],
    DocumentList: [{}, { query: 'survey' }],
    DocumentForm: [{ recordId: await getId('documents') }],
    PhotoViewer: [{ photoId }],
    PhotoForm: [{ photoIds: [photoId] }],
    ExpenseImportPreview: [{ fileName: 'expenses.csv', text: SHEET_TEXT }],
    ExpenseImportResult: [{ importId: await getId('expenseImports') }],
    BackupRestored: [{ manifest: BACKUP_MANIFEST, counts: BACKUP_COUNTS }],
    Passcode: [{ action: 'enableLock' }],
    SearchMatches: [{ recordType: 'Expense', query: 'cement' }],
    DiaryEntry: [{ entryId: entry.id }],
    DiaryForm: [{}, { date: entry.date }],
    WageSheet: [{ contactId: crew.contactId }],
    WageAdvanceForm: [{ contactId: crew.contactId }],
    WageSettlementForm: [{ contactId: crew.contactId }],
    MaterialDetail: [{ materialId: delivery.materialId }],
    MaterialForm: [{}, { recordId: delivery.materialId }],
    StockMoveForm: ['Use', 'Count'].map((kind) => ({ kind, materialId: delivery.materialId })),
    DeliveryForm: [{}, { moveId: delivery.id }],
  };
}

async function loadHomeParams(_, getId) {
  const applianceId = await getId('appliances');
  const connectionId = await getId('utilityConnections');
  const listRouteNames = `HomeDashboard ComingUp MaintenanceList ApplianceList UtilityBillList WarrantyTimeline
    ParkingList ConstructionRecord`.split(/\s+/);
  return {
    ...Object.fromEntries(listRouteNames.map((routeName) => [routeName, [{}]])),
    MaintenanceForm: [{}, { recordId: await getId('maintenanceEntries') }],
    AmcForm: [{}, { recordId: await getId('amcs') }],
    ApplianceDetail: [{ applianceId }],
    ApplianceForm: [{}, { recordId: applianceId }],
    UtilityBillForm: [{}, { recordId: await getId('utilityBills') }],
    ConnectionDetail: [{ connectionId }],
    ConnectionForm: [{}, { recordId: connectionId }],
    WarrantyForm: [{}, { recordId: await getId('warranties', 'applianceId IS NULL') }],
    ParkingForm: [{}, { recordId: await getId('parkingSlots') }],
  };
}

/** Resolves to the result of loadParams(getRow, getId) on the rows of one house, with houseId in all params. */
async function loadHouseParams(queryRows, houseId, loadParams) {
  async function getRow(table, condition = 'TRUE') {
    const [row] = await queryRows(
      `SELECT * FROM ${table} WHERE houseId = '${houseId}' AND ${condition} ORDER BY id DESC LIMIT 1`,
    );
    if (!row) throw new Error(`The demo data has no row in ${table} where ${condition}`);
    return row;
  }
  const paramsByRoute = await loadParams(getRow, async (...parameters) => (await getRow(...parameters)).id);
  return Object.entries(paramsByRoute).map(([name, list]) => [name, list.map((params) => ({ houseId, ...params }))]);
}

/**
 * Resolves to listRouteSamples(routeName), which returns one or more `{ name, params }` for the root navigator's
 * `navigate`. The last sample of a form opens a saved record. An unlisted route gets `{ houseId }`.
 * @param queryRows Takes SQL text and resolves to its rows.
 * @param demoIds The result of generateDemoData.
 */
exports.loadRouteSamples = async function loadRouteSamples(queryRows, { houseId, homeId }) {
  const paramsByRoute = new Map([
    ...(await loadHouseParams(queryRows, houseId, loadConstructionParams)),
    ...(await loadHouseParams(queryRows, homeId, loadHomeParams)),
  ]);
  return (routeName) => (paramsByRoute.get(routeName) ?? [{ houseId }]).map((params) => toRootRoute(routeName, params));
};
