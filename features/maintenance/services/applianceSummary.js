// An appliance with its warranties, AMCs, open services and cost.
import { readSnapshot } from '../../../services/database/transactions';
import { sumBy } from '../../../utils/collections';
import { applianceRecord } from '../../appliances/services/applianceService';
import { listWarranties } from '../../warranties/services/warrantyQueries';
import { listAmcs } from './amcService';
import { listMaintenanceYearTotals, listUpcomingServices } from './maintenanceQueries';

/** Resolves to `{ appliance, warranties, amcs, nextServices, cost }`. */
export function getApplianceSummary(deps, applianceId) {
  return readSnapshot(deps, async (deps) => {
    const appliance = await applianceRecord.getFormValues(deps, applianceId);
    const filter = { houseId: appliance.houseId, applianceId };
    const amcs = await listAmcs(deps, filter);
    const pricePaise = appliance.pricePaise ?? 0;
    const servicePaise = sumBy(await listMaintenanceYearTotals(deps, filter), 'costPaise');
    const amcPaise = sumBy(amcs, 'amountPaise');
    return {
      appliance,
      warranties: await listWarranties(deps, filter),
      amcs,
      nextServices: await listUpcomingServices(deps, filter),
      cost: { pricePaise, servicePaise, amcPaise, totalPaise: pricePaise + servicePaise + amcPaise },
    };
  });
}
