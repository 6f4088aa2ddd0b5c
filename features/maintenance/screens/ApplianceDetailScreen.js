// The page of route.params.applianceId, above its service history.
import RecordList from '../../../components/common/RecordList';
import { ROUTES } from '../../../constants/routes';
import useLiveQuery from '../../../hooks/useLiveQuery';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useHouse from '../../houses/hooks/useHouse';
import ApplianceOverview from '../components/ApplianceOverview';
import MaintenanceRow from '../components/MaintenanceRow';
import { getApplianceSummary } from '../services/applianceSummary';
import { listMaintenanceEntries } from '../services/maintenanceQueries';

const NO_ENTRIES = {
  icon: 'construct-outline',
  title: 'No service history yet',
  message: 'Log each service and repair to see what this appliance really costs.',
};

export default function ApplianceDetailScreen({ navigation, route }) {
  const { houseId, applianceId } = route.params;
  const { houseName } = useHouse(houseId);
  const summaryQuery = useLiveQuery(getApplianceSummary, applianceId);
  const entryQuery = usePagedQuery(listMaintenanceEntries, { houseId, applianceId });
  const summary = summaryQuery.data;
  const editAppliance = () => navigation.navigate(ROUTES.applianceForm, { houseId, recordId: applianceId });

  return (
    <RecordList
      title={summary?.appliance.name ?? 'Appliance'}
      subtitle={houseName}
      actions={[summary && { icon: 'create-outline', label: 'Edit appliance', onPress: editAppliance }]}
      query={entryQuery}
      headerQueries={[summaryQuery]}
      header={summary && <ApplianceOverview {...summary} />}
      getSection={() => ({ title: 'Service history' })}
      renderRow={(entry) => <MaintenanceRow entry={entry} />}
      emptyState={NO_ENTRIES}
      addLabel="Add service or repair"
      onAdd={summary && (() => navigation.navigate(ROUTES.maintenanceForm, { houseId, applianceId }))}
    />
  );
}
