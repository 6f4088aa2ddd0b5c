// The stock movement and cost of each material.
import { sumBy } from '../../../../utils/collections';
import { formatRupees } from '../../../../utils/money';
import { formatNumber } from '../../../../utils/numbers';
import { listMaterialTotals } from '../../../materials/services/stockQueries';
import { buildMoneyColumn, buildNumberColumn, buildTextColumn } from '../columns';

const COLUMNS = [
  buildTextColumn('name', 'Material'),
  buildTextColumn('unit', 'Unit'),
  buildNumberColumn('opening', 'Opening'),
  buildNumberColumn('received', 'Received'),
  buildNumberColumn('used', 'Used'),
  buildNumberColumn('adjusted', 'Adjusted'),
  buildNumberColumn('closing', 'Closing'),
  buildMoneyColumn('averageRatePaise', 'Average rate', { isSummed: false }),
  buildMoneyColumn('costPaise', 'Cost'),
];

export async function buildMaterialReport(deps, { houseId, startDate, endDate }) {
  const materials = await listMaterialTotals(deps, { houseId, startDate, endDate });
  const rows = materials.filter((row) => row.opening || row.received || row.used || row.adjusted);
  return {
    columns: COLUMNS,
    rows,
    figures: [
      { label: 'Cost of deliveries', value: formatRupees(sumBy(rows, 'costPaise')) },
      { label: 'Materials', value: formatNumber(rows.length) },
    ],
    notes: [
      'Closing = opening + received − used + adjusted, where adjusted is the difference found by counting stock.',
      'Cost and rate include GST, and leave out deliveries that have no bill.',
    ],
    emptyText: 'No stock or deliveries',
  };
}
