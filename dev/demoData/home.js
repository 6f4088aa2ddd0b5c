// Demo records of a completed house. At scale 10 it has 30 years: 2,000 bills, 500 services and 50 warranties.
import { createParkingSlot } from '../../features/parking/services/parkingService';
import { generateAppliances } from './homeAppliances';
import { generateUtilityBills } from './homeBills';
import { generateMaintenance } from './homeMaintenance';

const MIN_HISTORY_MONTH_COUNT = 24;
const USUAL_HISTORY_MONTH_COUNT = 36;

const PARKING_SLOTS = [
  { label: 'Portico', vehicleType: 'Car', vehicleNo: 'TN 00 AA 0001' },
  { label: 'Beside the stairs', vehicleType: 'Bike', vehicleNo: 'TN 00 AA 0002' },
];

export async function generateHomeRecords(deps, site) {
  const monthCount = Math.max(MIN_HISTORY_MONTH_COUNT, USUAL_HISTORY_MONTH_COUNT * site.scale);
  const appliances = await generateAppliances(deps, { ...site, monthCount });
  await generateMaintenance(deps, { ...site, monthCount, appliances });
  await generateUtilityBills(deps, { ...site, monthCount });
  for (const slot of PARKING_SLOTS) await createParkingSlot(deps, { ...slot, houseId: site.house.id });
}
