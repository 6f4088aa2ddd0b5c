// The services and repairs of a house by year, below its open next services. Other props go to RecordList.
import { useNavigation } from '@react-navigation/native';
import FilterBar from '../../../components/common/FilterBar';
import RecordList from '../../../components/common/RecordList';
import SearchBox from '../../../components/common/SearchBox';
import { pickDateRange } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import useListFilter from '../../../hooks/useListFilter';
import useLiveQuery from '../../../hooks/useLiveQuery';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useToday from '../../../hooks/useToday';
import { ALL_DATES, formatDateRange } from '../../../utils/dateRanges';
import { formatRupees } from '../../../utils/money';
import UpcomingSection from '../../houses/components/UpcomingSection';
import { MAINTENANCE_CATEGORIES } from '../constants';
import {
  listMaintenanceEntries,
  listMaintenanceYearTotals,
  listUpcomingServices,
} from '../services/maintenanceQueries';
import MaintenanceRow from './MaintenanceRow';
import NextServiceRow from './NextServiceRow';

const NEXT_SERVICE_COUNT = 3;

const NO_ENTRIES = {
  icon: 'construct-outline',
  title: 'No services or repairs yet',
  message: 'Log each one with its cost and who did it. Set the next service, and you are reminded a week before.',
};
const NO_MATCHES = { icon: 'search-outline', title: 'Nothing matches', message: 'Change a filter or the search.' };

export default function ServiceList({ houseId, toolbar, ...listProps }) {
  const navigation = useNavigation();
  const today = useToday();
  const { filter, updateFilter, toggleSearch } = useListFilter({ category: null, dateRange: ALL_DATES });

  const { startDate, endDate } = filter.dateRange;
  const conditions = { query: filter.query, category: filter.category, startDate, endDate };
  const isFiltered = Object.values(conditions).some(Boolean);
  const entryQuery = usePagedQuery(listMaintenanceEntries, { houseId, ...conditions });
  const yearTotals = useLiveQuery(listMaintenanceYearTotals, { houseId, ...conditions }).data;
  const nextServiceQuery = useLiveQuery(listUpcomingServices, { houseId, limit: NEXT_SERVICE_COUNT + 1 });
  const nextServices = nextServiceQuery.data ?? [];

  function getSection({ date }) {
    const total = yearTotals?.find(({ year }) => date.startsWith(year));
    return { title: date.slice(0, 4), detail: total && formatRupees(total.costPaise) };
  }

  return (
    <RecordList
      {...listProps}
      actions={[{ icon: 'search-outline', label: 'Search maintenance', onPress: toggleSearch }]}
      query={entryQuery}
      headerQueries={[nextServiceQuery]}
      toolbar={
        <>
          {toolbar}
          {filter.query !== null && (
            <SearchBox
              label="Search notes, people or appliances"
              autoFocus
              value={filter.query}
              onChange={(query) => updateFilter({ query })}
            />
          )}
          <FilterBar
            values={filter}
            onChange={updateFilter}
            filters={[
              { name: 'category', label: 'Category', allLabel: 'All categories', options: MAINTENANCE_CATEGORIES },
              {
                name: 'dateRange',
                label: 'Dates',
                text: startDate && formatDateRange(filter.dateRange),
                pickValue: (range) => pickDateRange({ range, today }),
              },
            ]}
          />
        </>
      }
      header={
        !isFiltered &&
        nextServices.length > 0 && (
          <UpcomingSection
            title="Next services"
            items={nextServices}
            maxCount={NEXT_SERVICE_COUNT}
            ItemRow={NextServiceRow}
          />
        )
      }
      getSection={getSection}
      renderRow={(entry) => <MaintenanceRow entry={entry} />}
      emptyState={isFiltered ? NO_MATCHES : NO_ENTRIES}
      addLabel="Add service or repair"
      onAdd={() => navigation.navigate(ROUTES.maintenanceForm, { houseId })}
    />
  );
}
