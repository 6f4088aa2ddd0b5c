// The account of a vendor in one house: its summary and its dated statement.
import sql from 'sql-template-tag';
import { readSnapshot } from '../../../services/database/transactions';
import { groupBy, sortByKey, sumBy } from '../../../utils/collections';
import { getToday } from '../../../utils/dates';
import { getContact, listContacts } from '../../contacts/services/contactService';
import { listScheduleBalances } from '../../expenses/services/scheduleLinks';
import { describeAdjustment, describeCategories, describeInstallment, describePayment } from './paymentText';
import { listSchedules } from './scheduleQueries';

/** Returns the sum of outstandingPaise over the installments of schedules for which isIncluded holds. */
function sumOutstanding(schedules, isIncluded) {
  return sumBy(
    schedules.flatMap((schedule) => schedule.installments.filter(isIncluded)),
    'outstandingPaise',
  );
}

/** Goods on credit are already delivered, so only a Contract has an amount for work still to come. */
export function summarizeBalances(schedules, today) {
  const contracts = schedules.filter((schedule) => schedule.kind === 'Contract');
  const owedPaise = sumBy(schedules, 'pendingPaise');
  const upcomingPaise =
    sumBy(contracts, 'pendingPaise') - sumOutstanding(contracts, ({ dueDate }) => dueDate !== null && dueDate <= today);
  return {
    owedPaise,
    dueNowPaise: owedPaise - upcomingPaise,
    upcomingPaise,
    overduePaise: sumOutstanding(schedules, (installment) => installment.status === 'Overdue'),
    excessPaise: sumBy(schedules, 'excessPaise'),
  };
}

/** An unlinked expense is both a purchase and its payment, so it counts as agreed and as paid. */
function summarizeAccount(balances, paidPaise) {
  return { ...balances, paidPaise, agreedPaise: paidPaise + balances.owedPaise - balances.excessPaise };
}

/** Lists the contacts of the house, archived or not, each with the members of summarizeBalances. */
export function listContactBalances(deps, houseId) {
  return readSnapshot(deps, async (deps) => {
    const today = getToday(deps);
    const schedules = await listSchedules(deps, { houseId, isHistoryOmitted: true });
    const schedulesByContact = groupBy(schedules, (schedule) => schedule.contactId);
    return (await listContacts(deps, houseId, { isArchivedIncluded: true })).map((contact) => ({
      ...contact,
      ...summarizeBalances(schedulesByContact.get(contact.id) ?? [], today),
    }));
  });
}

/** Lists the rows of listContactBalances that have an expense or a balance, with agreedPaise and paidPaise. */
export function listVendorSummaries(deps, houseId) {
  return readSnapshot(deps, async (deps) => {
    const paidByContact = await deps.database.getJson(sql`
      SELECT json_group_object(id, (
        SELECT sum(amountPaise) FROM expenses WHERE contactId = contacts.id AND houseId = ${houseId})) FROM contacts`);
    return (await listContactBalances(deps, houseId))
      .filter((contact) => paidByContact[contact.id] !== null || contact.owedPaise > 0 || contact.excessPaise > 0)
      .map((contact) => summarizeAccount(contact, paidByContact[contact.id] ?? 0));
  });
}

/**
 * Resolves to `{ hasContract, creditAccountId, creditOwedPaise, heldAdvancePaise }`. The amounts are those of the
 * Credit account, whose id is null until the vendor has one.
 */
export async function getVendorTerms(deps, { houseId, contactId }) {
  const balances = await listScheduleBalances(deps, { houseId, contactId });
  const { id = null, balancePaise = 0 } = balances.find(({ kind }) => kind === 'Credit') ?? {};
  return {
    hasContract: balances.some(({ kind }) => kind === 'Contract'),
    creditAccountId: id,
    creditOwedPaise: Math.max(0, balancePaise),
    heldAdvancePaise: Math.max(0, -balancePaise),
  };
}

function listChargeEntries(schedule) {
  const buildEntry = (type, id, date, title, note, chargePaise) => ({
    type,
    id,
    scheduleId: schedule.id,
    date,
    title,
    note,
    mode: null,
    chargePaise,
    paidPaise: 0,
  });
  const adjustmentEntries = schedule.adjustments.map((row) =>
    buildEntry('Adjustment', row.id, row.date, describeAdjustment(row), row.note, row.amountPaise),
  );
  if (schedule.kind === 'Contract') {
    return [
      buildEntry('Contract', schedule.id, schedule.date, schedule.title, '', schedule.agreedPaise),
      ...adjustmentEntries,
    ];
  }
  const purchaseEntries = schedule.installments.map((row) =>
    buildEntry('Purchase', row.id, row.purchaseDate, describeInstallment(row), row.label, row.amountPaise),
  );
  return [...purchaseEntries, ...adjustmentEntries];
}

async function listBillEntries(deps, { houseId, contactId }) {
  const tuples = await deps.database.getJson(sql`
    SELECT json_group_array(json_array(groupId, scheduleId, date, note, mode, billPaise, isAdvance, categories)) FROM (
      SELECT groupId, scheduleId, date, note, mode, sum(amountPaise) AS billPaise, isAdvance,
        group_concat(category) AS categories
      FROM expenses INDEXED BY expenses_contactId
      WHERE contactId = ${contactId} AND houseId = ${houseId} GROUP BY date, groupId)`);
  return tuples.map(([id, scheduleId, date, note, mode, amountPaise, isAdvance, categories]) => ({
    type: scheduleId ? 'Payment' : 'Expense',
    id,
    scheduleId,
    date,
    title: scheduleId ? describePayment({ amountPaise, isAdvance }) : describeCategories(categories.split(',')),
    note,
    mode,
    chargePaise: scheduleId ? 0 : amountPaise,
    paidPaise: amountPaise,
  }));
}

/**
 * Resolves to `{ contact, summary, schedules, entries }`. The entries are in date order, each as
 * `{ type, id, scheduleId, date, title, note, mode, chargePaise, paidPaise, balancePaise }`, where type is Contract,
 * Purchase, Adjustment, Payment or Expense (unlinked), and balancePaise is the running balance.
 */
export function getVendorStatement(deps, { houseId, contactId }) {
  return readSnapshot(deps, async (deps) => {
    const contact = await getContact(deps, contactId);
    const schedules = await listSchedules(deps, { houseId, contactId });
    const billEntries = await listBillEntries(deps, { houseId, contactId });
    const entries = sortByKey([...schedules.flatMap(listChargeEntries), ...billEntries], ({ date, id }) => date + id);
    let balancePaise = 0;
    for (const entry of entries) {
      balancePaise += entry.chargePaise - entry.paidPaise;
      entry.balancePaise = balancePaise;
    }
    const summary = summarizeAccount(summarizeBalances(schedules, getToday(deps)), sumBy(entries, 'paidPaise'));
    return { contact, summary, schedules, entries };
  });
}
