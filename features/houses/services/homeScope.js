// The scope of queries over home records, which stay hidden while their house is not Completed.
//
// A query of upcoming items takes deps and `{ houseId, endDate, limit }`, all optional. It resolves to the first limit
// items that are due up to endDate, by date: `{ kind, id, houseId, houseName, date, title, icon, route }`.
// kind, id and date together identify an item, and route is the `{ name, params }` of its record.
import sql from 'sql-template-tag';
import { NO_LIMIT } from '../../../constants/limits';
import { joinConditions } from '../../../services/database/queries';
import { quoteIdentifier } from '../../../services/database/records';

/** Returns a FROM source: the rows of table with their house, for houseId or, without it, every Completed house. */
export function buildHomeSource(table, houseId) {
  const tableName = quoteIdentifier(table);
  return sql`houses CROSS JOIN ${tableName} ON ${joinConditions([
    sql`${tableName}.houseId = houses.id AND houses.status = 'Completed'`,
    houseId && sql`houses.id = ${houseId}`,
  ])}`;
}

/** Returns the first limit upcoming items of itemLists, by date. */
export function mergeUpcomingItems(itemLists, limit = NO_LIMIT) {
  return itemLists
    .flat()
    .sort((left, right) => Number(left.date > right.date) - Number(left.date < right.date))
    .slice(0, limit);
}
