// The services and AMCs of a completed house, in date order.
import { NO_LIMIT } from '../../../../constants/limits';
import { sortByKey, sumBy } from '../../../../utils/collections';
import { formatRupees } from '../../../../utils/money';
import { listAmcs } from '../../../maintenance/services/amcService';
import { listMaintenanceEntries, listUpcomingServices } from '../../../maintenance/services/maintenanceQueries';
import { getCategory } from '../../../maintenance/services/subjects';
import { buildDateColumn, buildLabelColumn, buildMoneyColumn, buildStatusColumn, buildTextColumn } from '../columns';

function getNextServiceStatus({ id, nextServiceDate }, openIds, today) {
  if (!nextServiceDate) return null;
  if (!openIds.has(id)) return 'Closed';
  return nextServiceDate < today ? 'Overdue' : 'Due';
}

function getAmcStatus({ isRenewed, start, end }, today) {
  if (start > today) return 'Not started';
  if (end >= today) return 'Active';
  return isRenewed ? 'Renewed' : 'Ended';
}

async function listServiceRows(deps, { houseId, startDate, endDate, today }) {
  const { rows } = await listMaintenanceEntries(deps, { houseId, startDate, endDate, limit: NO_LIMIT });
  const openIds = new Set((await listUpcomingServices(deps, { houseId })).map((entry) => entry.id));
  return rows.map((entry) => ({
    ...entry,
    kind: 'Service',
    categoryLabel: getCategory(entry.category).label,
    nextDate: entry.nextServiceDate,
    status: getNextServiceStatus(entry, openIds, today),
  }));
}

async function listAmcRows(deps, { houseId, startDate, endDate, today }) {
  return (await listAmcs(deps, { houseId, startDate, endDate })).map((amc) => ({
    ...amc,
    date: amc.start,
    kind: 'AMC',
    categoryLabel: getCategory(amc.category).label,
    vendorName: amc.provider,
    nextDate: amc.end,
    status: getAmcStatus(amc, today),
    costPaise: amc.amountPaise,
  }));
}

export async function buildMaintenanceReport(deps, scope) {
  const serviceRows = await listServiceRows(deps, scope);
  const amcRows = await listAmcRows(deps, scope);
  const rows = sortByKey([...serviceRows, ...amcRows], ({ date, id }) => date + id);
  return {
    columns: [
      buildDateColumn('date', 'Date'),
      buildLabelColumn('kind', 'Type'),
      buildLabelColumn('categoryLabel', 'Category'),
      buildTextColumn('applianceName', 'Appliance'),
      buildTextColumn('vendorName', 'Vendor'),
      buildTextColumn('note', 'Note'),
      buildDateColumn('nextDate', 'Next date'),
      buildStatusColumn('status', 'Status', { asOfText: scope.asOfText }),
      buildMoneyColumn('costPaise', 'Cost'),
    ],
    rows,
    isLandscape: true,
    figures: [
      { label: 'Total cost', value: formatRupees(sumBy(rows, 'costPaise')) },
      { label: 'Services', value: formatRupees(sumBy(serviceRows, 'costPaise')) },
      { label: 'AMCs', value: formatRupees(sumBy(amcRows, 'costPaise')) },
    ],
    notes: [
      serviceRows.length > 0 && 'The status of a service is that of its next date; Closed means done or dismissed.',
      amcRows.length > 0 &&
        'An annual maintenance contract (AMC) counts on the day it starts, and its next date is its last day.',
    ],
    emptyText: 'No services or AMCs',
    emptyAdvice: scope.house.status === 'Completed' ? null : 'Maintenance starts once the house is marked completed.',
  };
}
