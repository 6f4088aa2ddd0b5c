// The Building tab: houses that are planned or under construction.
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Logo from '../../components/common/Logo';
import PrivacyFootnote from '../../components/common/PrivacyFootnote';
import QueryStatus from '../../components/common/QueryStatus';
import Screen from '../../components/common/Screen';
import { ROUTES } from '../../constants/routes';
import BackupPrompt from '../../features/backup/components/BackupPrompt';
import { hasOnlyCompletedHouses } from '../../features/houses/services/houseService';
import useLiveQuery from '../../hooks/useLiveQuery';
import BuildingCard from './BuildingCard';
import { listBuildingSummaries } from './buildingQueries';

export default function BuildingListScreen({ navigation }) {
  const query = useLiveQuery(listBuildingSummaries);
  const hasOnlyHomes = useLiveQuery(hasOnlyCompletedHouses).data;
  const addHouse = () => navigation.navigate(ROUTES.houseForm);

  return (
    <Screen
      kind="root"
      title="Building"
      actions={[
        { icon: 'search-outline', label: 'Search everything', onPress: () => navigation.navigate(ROUTES.search) },
      ]}
    >
      <BackupPrompt />
      <QueryStatus query={query} />
      {hasOnlyHomes && (
        <EmptyState
          icon="hammer-outline"
          title="Nothing is being built"
          message="Completed houses are on the Home tab."
        >
          <Button variant="secondary" icon="add" label="Add a house" onPress={addHouse} />
        </EmptyState>
      )}
      {query.data?.length === 0 && hasOnlyHomes === false && (
        <>
          <EmptyState
            illustration={<Logo />}
            title="Plinthbook"
            message="Every rupee, bill and photo of your house, from first estimate to later upkeep."
          >
            <Button icon="add" label="Add your first house" onPress={addHouse} />
            <Button
              variant="link"
              label="Restore from a backup"
              onPress={() => navigation.navigate(ROUTES.backupImport)}
            />
          </EmptyState>
          <PrivacyFootnote />
        </>
      )}
      {query.data?.map((summary) => (
        <BuildingCard
          key={summary.house.id}
          {...summary}
          onPress={() => navigation.navigate(ROUTES.houseDashboard, { houseId: summary.house.id })}
        />
      ))}
      {query.data?.length > 0 && <Button variant="secondary" icon="add" label="Add a house" onPress={addHouse} />}
    </Screen>
  );
}
