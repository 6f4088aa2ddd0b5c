// Lists the expenses of route.params.houseId. The total, the chart and the list follow the filters.
import RecordList from '../../../components/common/RecordList';
import { ROUTES } from '../../../constants/routes';
import useListFilter from '../../../hooks/useListFilter';
import useLiveQuery from '../../../hooks/useLiveQuery';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useToday from '../../../hooks/useToday';
import { ALL_DATES } from '../../../utils/dateRanges';
import { formatDateHeading } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import useHouse from '../../houses/hooks/useHouse';
import ExpenseFilters from '../components/ExpenseFilters';
import ExpenseRow from '../components/ExpenseRow';
import ExpenseSummaryCard from '../components/ExpenseSummaryCard';
import { getExpenseTotals, listExpenses } from '../services/expenseQueries';

const NO_EXPENSES = {
  icon: 'receipt-outline',
  title: 'No expenses yet',
  message: 'Add each bill as you pay it, with a photo, and the totals keep themselves.',
};
const NO_MATCHES = { icon: 'search-outline', title: 'No expense matches', message: 'Change a filter or the search.' };

export default function ExpenseListScreen({ navigation, route }) {
  const { houseId, category = null, contactId = null } = route.params;
  const { houseName, isCompleted } = useHouse(houseId);
  const today = useToday();
  const { filter, updateFilter, toggleSearch } = useListFilter({ category, dateRange: ALL_DATES, contactId });

  const { startDate, endDate } = filter.dateRange;
  const conditions = {
    query: filter.query ?? '',
    category: filter.category,
    contactId: filter.contactId,
    startDate,
    endDate,
  };
  const expenseQuery = usePagedQuery(listExpenses, { houseId, ...conditions });
  const totals = useLiveQuery(getExpenseTotals, { houseId, ...conditions }).data;
  const isFiltered = Object.values(conditions).some(Boolean);
  const openRoute = (routeName, params) => navigation.navigate(routeName, { houseId, ...params });

  function getSection({ date }) {
    const dayPaise = totals?.paiseByDate[date];
    return { title: formatDateHeading(date, today), detail: dayPaise !== undefined && formatRupees(dayPaise) };
  }

  return (
    <RecordList
      title="Expenses"
      subtitle={houseName}
      actions={[
        {
          icon: 'search-outline',
          label: 'Search expenses',
          onPress: toggleSearch,
        },
        !isCompleted && {
          icon: 'download-outline',
          label: 'Import a sheet',
          onPress: () => openRoute(ROUTES.expenseImport),
        },
        {
          icon: 'share-outline',
          label: 'Expenses report',
          onPress: () => openRoute(ROUTES.reports, { report: 'Expenses', dateRange: filter.dateRange }),
        },
      ]}
      query={expenseQuery}
      toolbar={<ExpenseFilters houseId={houseId} filter={filter} onChange={updateFilter} />}
      header={
        totals?.billCount > 0 && (
          <ExpenseSummaryCard totals={totals} onOpenCategories={() => openRoute(ROUTES.categoryBudgets)} />
        )
      }
      getSection={getSection}
      renderRow={(bill) => (
        <ExpenseRow bill={bill} onPress={() => openRoute(ROUTES.expenseForm, { expenseId: bill.id })} />
      )}
      emptyState={isFiltered ? NO_MATCHES : NO_EXPENSES}
      addLabel="Add expense"
      onAdd={!isCompleted && (() => openRoute(ROUTES.expenseForm))}
    />
  );
}
