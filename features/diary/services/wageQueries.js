// Reads of the wages that the diary's crews have earned.
import sql from 'sql-template-tag';
import { MAX_DATE } from '../../../constants/limits';
import { readSnapshot } from '../../../services/database/transactions';
import { groupBy, sumBy } from '../../../utils/collections';
import { getContact } from '../../contacts/services/contactService';
import { getVendorTerms } from '../../payments/services/vendorQueries';
import { WORKER_COUNT } from './diaryQueries';

/**
 * Lists every payee of the house as `{ contactId, payeeName, unsettledPaise, dayCount, startDate, endDate }`, largest
 * amount first. The count and dates are those of the unsettled days; the dates are null if there is none.
 */
export function listWagePayees(deps, houseId) {
  return deps.database.getAll(sql`
    SELECT contacts.id AS contactId, name AS payeeName, coalesce(sum(wagePaise), 0) AS unsettledPaise,
      count(DISTINCT date) AS dayCount, min(date) AS startDate, max(date) AS endDate
    FROM contacts
    LEFT JOIN diaryCrews AS crews ON crews.houseId = ${houseId} AND contactId = contacts.id AND purchaseId IS NULL
    LEFT JOIN diaryEntries ON diaryEntries.id = diaryId
    WHERE EXISTS (SELECT 1 FROM diaryCrews WHERE houseId = ${houseId} AND contactId = contacts.id)
    GROUP BY contacts.id ORDER BY unsettledPaise DESC, name COLLATE NOCASE`);
}

/** Lists the rows of listWagePayees that have unsettled days. */
export async function listUnsettledWages(deps, houseId) {
  return (await listWagePayees(deps, houseId)).filter((payee) => payee.dayCount > 0);
}

/** Lists the payee's unsettled crews up to endDate, oldest first. */
function listUnsettledCrews(deps, { houseId, contactId, endDate }) {
  return deps.database.getAll(sql`
    SELECT crews.id, diaryId, date, trade, crews.${WORKER_COUNT} AS workers, ratePaise, wagePaise
    FROM diaryCrews AS crews CROSS JOIN diaryEntries ON diaryEntries.id = diaryId
    WHERE crews.houseId = ${houseId} AND contactId = ${contactId} AND purchaseId IS NULL
      AND date <= ${endDate ?? MAX_DATE}
    ORDER BY date, crews.id`);
}

/**
 * Resolves to the members of getVendorTerms and `{ payeeName, unsettledPaise, trades, days }` for the unsettled days
 * up to the optional endDate. trades has one `{ trade, ratePaise, workers, wagePaise }` per trade and rate, and days
 * one `{ id, date, crews, wagePaise }` per entry, oldest first.
 */
export function getWageSheet(deps, { houseId, contactId, endDate }) {
  return readSnapshot(deps, async (deps) => {
    const crews = await listUnsettledCrews(deps, { houseId, contactId, endDate });
    const listGroups = (getKey) => [...groupBy(crews, getKey).values()];
    return {
      ...(await getVendorTerms(deps, { houseId, contactId })),
      payeeName: (await getContact(deps, contactId)).name,
      unsettledPaise: sumBy(crews, 'wagePaise'),
      trades: listGroups((crew) => `${crew.trade} ${crew.ratePaise}`).map((group) => ({
        trade: group[0].trade,
        ratePaise: group[0].ratePaise,
        workers: sumBy(group, 'workers'),
        wagePaise: sumBy(group, 'wagePaise'),
      })),
      days: listGroups((crew) => crew.date).map((group) => ({
        id: group[0].diaryId,
        date: group[0].date,
        crews: group,
        wagePaise: sumBy(group, 'wagePaise'),
      })),
    };
  });
}

/** Returns what is owed once amountPaise is added to the account of sheet; negative for an advance that remains. */
export function getBalanceAfterSettlement(sheet, amountPaise) {
  return amountPaise + sheet.creditOwedPaise - sheet.heldAdvancePaise;
}

/** Lists the purchases that settled the payee's wages as `{ id, amountPaise, dayCount, startDate, endDate }`, newest first. */
export function listWageSettlements(deps, { houseId, contactId }) {
  return deps.database.getAll(sql`
    SELECT purchaseId AS id, (SELECT amountPaise FROM paymentInstallments WHERE id = purchaseId) AS amountPaise,
      count(DISTINCT date) AS dayCount, min(date) AS startDate, max(date) AS endDate
    FROM diaryCrews AS crews CROSS JOIN diaryEntries ON diaryEntries.id = diaryId
    WHERE crews.houseId = ${houseId} AND contactId = ${contactId} AND purchaseId IS NOT NULL
    GROUP BY purchaseId ORDER BY endDate DESC`);
}
