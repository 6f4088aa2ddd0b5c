// Demo utility connections and their bills.
import { getPrecedingPeriod } from '../../features/utilityBills/services/billCycles';
import { createUtilityConnection } from '../../features/utilityBills/services/connectionService';
import { listExpectedBills, setBillSkipped } from '../../features/utilityBills/services/expectedBills';
import { createId, insertRecords } from '../../services/database/records';
import { addCalendarDays, addCalendarMonths } from '../../utils/dates';
import { addDemoImages, drawBill } from './images';

const MAX_BILL_COUNT = 2000;
const ARRIVAL_DAY_COUNT = 10;

// Type, label, months between bills, days until the next is due, mean rupees, rupees per unit.
const CONNECTIONS = [
  ['Electricity', '', 2, 5, 3240, 6],
  ['Water', '', 3, 52, 900, null],
  ['Gas', '', 2, 38, 920, null],
  ['PropertyTax', '', 6, 83, 4200, null],
  ['Society', '', 3, 73, 3600, null],
];
const FURTHER_CONNECTIONS = [
  ['Electricity', 'First floor', 1, 12, 1400, 6],
  ['Electricity', 'Second floor', 1, 13, 1200, 6],
  ['Electricity', 'Shop', 1, 14, 2700, 9],
  ['Electricity', 'Common area', 1, 15, 480, 8],
];

export async function generateUtilityBills(deps, site) {
  const { house, today, scale, monthCount, random } = site;
  const lastDueDate = addCalendarDays(today, ARRIVAL_DAY_COUNT);
  const profiles = scale < 1 ? CONNECTIONS : [...CONNECTIONS, ...FURTHER_CONNECTIONS];
  const bills = [];

  for (const [type, label, repeatMonthCount, dayCount, meanRupees, rupeesPerUnit] of profiles) {
    const firstDueDate = addCalendarMonths(addCalendarDays(today, dayCount), -monthCount);
    const consumerNumber = `00-${random.getInteger(100, 999)}-${random.getInteger(1000, 9999)}`;
    const fields = { houseId: house.id, type, label, consumerNumber, repeatMonthCount, firstDueDate };
    const connection = await createUtilityConnection(deps, fields);

    for (let monthIndex = 0; monthIndex <= monthCount; monthIndex += repeatMonthCount) {
      const dueDate = addCalendarMonths(firstDueDate, monthIndex);
      if (dueDate > lastDueDate) break;
      const isPaid = dueDate <= today;
      const units =
        rupeesPerUnit && Math.round((meanRupees / rupeesPerUnit) * (isPaid ? 0.7 + 0.7 * random.getFraction() : 1));
      bills.push({
        id: createId(),
        houseId: house.id,
        connectionId: connection.id,
        type,
        ...getPrecedingPeriod(dueDate, repeatMonthCount),
        amountPaise: (units ? units * rupeesPerUnit : meanRupees) * 100,
        unitsThousandths: units && units * 1000,
        dueDate,
        paidDate: isPaid ? addCalendarDays(dueDate, -random.getInteger(0, 6)) : null,
        note: '',
      });
    }
  }

  const latestBills = bills.sort((left, right) => (left.dueDate < right.dueDate ? -1 : 1)).slice(-MAX_BILL_COUNT);
  await insertRecords(deps, 'utilityBills', latestBills);
  await addDemoImages(deps, site, [{ utilityBillId: latestBills.at(-2).id, svg: drawBill(2) }]);
  const gasBills = await listExpectedBills(deps, { houseId: house.id, type: 'Gas' });
  await setBillSkipped(deps, { connectionId: gasBills[2].id, expectedDate: gasBills[2].date, isSkipped: true });
}
