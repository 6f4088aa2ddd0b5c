// The warranties of all completed houses by end date. route.params.houseId presets the house filter.
import { View } from 'react-native';
import ChipGroup from '../../../components/common/ChipGroup';
import FilterBar from '../../../components/common/FilterBar';
import Footnote from '../../../components/common/Footnote';
import Notice from '../../../components/common/Notice';
import RecordList from '../../../components/common/RecordList';
import SearchBox from '../../../components/common/SearchBox';
import { pickOption } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { COLORS } from '../../../constants/theme';
import useListFilter from '../../../hooks/useListFilter';
import useLiveQuery from '../../../hooks/useLiveQuery';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useToday from '../../../hooks/useToday';
import { findOption } from '../../../utils/collections';
import { formatDateHeading } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { listHouses } from '../../houses/services/houseService';
import TimelineHeading, { timelineStyles } from '../components/TimelineHeading';
import WarrantyRow from '../components/WarrantyRow';
import { EXPIRING_SOON_DAY_COUNT, WARRANTY_STATUSES } from '../constants';
import { countHiddenWarranties, getWarrantyRoute, listWarrantyPage } from '../services/warrantyQueries';

const STATUS_OPTIONS = [{ key: null, label: 'All' }, ...WARRANTY_STATUSES];

const NO_WARRANTIES = {
  icon: 'shield-checkmark-outline',
  title: 'No warranties yet',
  message:
    'Add waterproofing, anti-termite and other warranties of the house here. Those of your appliances appear by themselves.',
};
const NO_MATCHES = { icon: 'search-outline', title: 'No warranty matches', message: 'Change a filter or the search.' };

export default function WarrantyTimelineScreen({ navigation, route }) {
  const today = useToday();
  const { filter, updateFilter, toggleSearch } = useListFilter({
    houseId: route.params?.houseId ?? null,
    status: null,
  });
  const conditions = { ...filter, query: (filter.query ?? '').trim() };
  const warrantyQuery = usePagedQuery(listWarrantyPage, conditions);
  const hiddenCountQuery = useLiveQuery(countHiddenWarranties, conditions);
  const houses = useLiveQuery(listHouses, { isCompleted: true }).data ?? [];
  const houseOptions = houses.map((house) => ({ key: house.id, label: house.name, icon: 'home-outline' }));

  const rows = warrantyQuery.data ?? [];
  const hiddenCount = hiddenCountQuery.data;
  const firstCurrentStatus = rows.find((warranty) => warranty.status !== 'Expired')?.status;
  const todayHeading = (
    <TimelineHeading label={formatDateHeading(today, today)} tone="accent" color={COLORS.accent} hasRule />
  );

  async function addWarranty() {
    const houseId =
      filter.houseId ??
      (houses.length === 1 ? houses[0].id : await pickOption({ title: 'For which house?', options: houseOptions }));
    if (houseId) navigation.navigate(ROUTES.warrantyForm, { houseId });
  }

  function openWarranty(warranty) {
    const { name, params } = getWarrantyRoute(warranty);
    navigation.navigate(name, params);
  }

  return (
    <RecordList
      title="Warranties"
      subtitle={findOption(houseOptions, filter.houseId)?.label ?? 'All houses and appliances'}
      actions={[{ icon: 'search-outline', label: 'Search warranties', onPress: toggleSearch }]}
      query={warrantyQuery}
      headerQueries={[hiddenCountQuery]}
      toolbar={
        <>
          {filter.query !== null && (
            <SearchBox
              label="Search by name"
              autoFocus
              value={filter.query}
              onChange={(query) => updateFilter({ query })}
            />
          )}
          <ChipGroup
            label="Status"
            options={STATUS_OPTIONS}
            value={filter.status}
            onChange={(key) => updateFilter({ status: key })}
          />
          {houses.length > 1 && (
            <FilterBar
              values={filter}
              onChange={updateFilter}
              filters={[{ name: 'houseId', label: 'House', allLabel: 'All houses', options: houseOptions }]}
            />
          )}
        </>
      }
      header={
        hiddenCount > 0 && (
          <Notice
            icon="time-outline"
            message={`${formatCount(hiddenCount, 'more warranty', 'more warranties')} expired earlier`}
            onPress={() => updateFilter({ status: 'Expired' })}
          />
        )
      }
      itemStyle={timelineStyles.item}
      getSection={(warranty) => ({ title: warranty.status })}
      renderSection={({ title: statusKey }) => {
        const { label, tone, color } = findOption(WARRANTY_STATUSES, statusKey);
        return (
          <>
            {statusKey === firstCurrentStatus && todayHeading}
            <TimelineHeading label={label} tone={tone} color={color} />
          </>
        );
      }}
      renderRow={(warranty) => (
        <WarrantyRow warranty={warranty} subtitle={warranty.houseName} onPress={() => openWarranty(warranty)} />
      )}
      listFooter={
        rows.length > 0 &&
        !warrantyQuery.loadNext && (
          <>
            {!firstCurrentStatus && <View style={timelineStyles.item}>{todayHeading}</View>}
            <Footnote
              icon="notifications-outline"
              text={`You are reminded ${EXPIRING_SOON_DAY_COUNT} days before each one ends.`}
              isCentered
            />
          </>
        )
      }
      emptyState={conditions.status || conditions.query ? NO_MATCHES : NO_WARRANTIES}
      addLabel="Add warranty"
      onAdd={addWarranty}
    />
  );
}
