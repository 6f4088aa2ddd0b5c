// The Home tab: completed houses.
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import QueryStatus from '../../components/common/QueryStatus';
import Screen from '../../components/common/Screen';
import { ROUTES } from '../../constants/routes';
import BackupPrompt from '../../features/backup/components/BackupPrompt';
import useLiveQuery from '../../hooks/useLiveQuery';
import HomeCard from './HomeCard';
import { listHomeSummaries } from './homeQueries';

export default function HomeListScreen({ navigation }) {
  const query = useLiveQuery(listHomeSummaries);
  const addHome = () => navigation.navigate(ROUTES.houseForm, { initialValues: { status: 'Completed' } });

  return (
    <Screen
      kind="root"
      title="Home"
      actions={[
        { icon: 'search-outline', label: 'Search everything', onPress: () => navigation.navigate(ROUTES.search) },
      ]}
    >
      <BackupPrompt />
      <QueryStatus query={query} />
      {query.data?.length === 0 && (
        <EmptyState
          icon="home-outline"
          title="No home here yet"
          message="A house moves here when you mark it Completed. You can also add a home that you already live in."
        >
          <Button icon="add" label="Add an existing home" onPress={addHome} />
        </EmptyState>
      )}
      {query.data?.map((summary) => (
        <HomeCard
          key={summary.house.id}
          {...summary}
          onPress={() => navigation.navigate(ROUTES.homeDashboard, { houseId: summary.house.id })}
        />
      ))}
      {query.data?.length > 0 && (
        <Button variant="secondary" icon="add" label="Add an existing home" onPress={addHome} />
      )}
    </Screen>
  );
}
