// The search box and the category, date and vendor filters of the expense list.
import FilterBar from '../../../components/common/FilterBar';
import SearchBox from '../../../components/common/SearchBox';
import { pickDateRange } from '../../../components/overlays/dialogs';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useToday from '../../../hooks/useToday';
import { formatDateRange } from '../../../utils/dateRanges';
import { toContactOption } from '../../contacts/services/contactOptions';
import { EXPENSE_CATEGORIES } from '../constants';
import { listExpenseVendors } from '../services/expenseQueries';

/** @param props.filter `{ query, category, dateRange, contactId }`; onChange receives the changed members. */
export default function ExpenseFilters({ houseId, filter, onChange }) {
  const today = useToday();
  const { data: vendors = [], isLoading } = useLiveQuery(listExpenseVendors, houseId);
  return (
    <>
      {filter.query !== null && (
        <SearchBox
          label="Search notes, vendors or amounts"
          autoFocus
          value={filter.query}
          onChange={(query) => onChange({ query })}
        />
      )}
      <FilterBar
        values={filter}
        onChange={onChange}
        filters={[
          { name: 'category', label: 'Category', allLabel: 'All categories', options: EXPENSE_CATEGORIES },
          {
            name: 'dateRange',
            label: 'Dates',
            text: filter.dateRange.key === 'All' ? null : formatDateRange(filter.dateRange),
            pickValue: (range) => pickDateRange({ range, today }),
          },
          {
            name: 'contactId',
            label: 'Vendor',
            allLabel: 'All vendors',
            options: vendors.map(toContactOption),
            isLoading,
          },
        ]}
      />
    </>
  );
}
