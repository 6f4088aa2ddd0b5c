// The data of the Mark Completed confirmation.
import { summarizeBudget } from '../../features/budget/services/budgetService';
import { listUnsettledWages } from '../../features/diary/services/wageQueries';
import { getSpentPaise } from '../../features/expenses/services/expenseQueries';
import { getHouse } from '../../features/houses/services/houseService';
import { listPendingSchedules } from '../../features/payments/services/constructionDues';
import { countPhotos } from '../../features/photos/services/photoSummaries';
import { readSnapshot } from '../../services/database/transactions';
import { groupBy, sumBy } from '../../utils/collections';

function sumOwedByVendor(schedules) {
  return [...groupBy(schedules, (schedule) => schedule.contactId)]
    .map(([contactId, group]) => ({ contactId, name: group[0].vendorName, owedPaise: sumBy(group, 'pendingPaise') }))
    .sort((left, right) => right.owedPaise - left.owedPaise);
}

/**
 * Resolves to `{ cost, vendors, wages, afterPhotoCount }`. cost.finalPaise is spent plus owed; unsettled wages are in
 * neither. vendors lists `{ contactId, name, owedPaise }`, largest first.
 */
export function getHandoverSummary(deps, houseId) {
  return readSnapshot(deps, async (deps) => {
    const vendors = sumOwedByVendor(await listPendingSchedules(deps, houseId));
    const spentPaise = await getSpentPaise(deps, houseId);
    const owedPaise = sumBy(vendors, 'owedPaise');
    const finalPaise = spentPaise + owedPaise;
    const { costPerSqftPaise } = summarizeBudget(await getHouse(deps, houseId), finalPaise, 0);
    return {
      cost: { finalPaise, spentPaise, owedPaise, costPerSqftPaise },
      vendors,
      wages: await listUnsettledWages(deps, houseId),
      afterPhotoCount: await countPhotos(deps, { houseId, stage: 'After' }),
    };
  });
}
