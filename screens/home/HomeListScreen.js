// The Home tab: completed houses.
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import QueryStatus from '../../components/common/QueryStatus';
import Screen from '../../components/common/Screen';
import { ROUTES } from '../../constants/routes';
import BackupPrompt from '../../features/backup/components/BackupPrompt';
import HouseCard from '../../features/houses/components/HouseCard';
import { listHouses } from '../../features/houses/services/houseService';
import useLiveQuery from '../../hooks/useLiveQuery';

export default function HomeListScreen({ navigation }) {
  const query = useLiveQuery(listHouses, { isCompleted: true });
  const addHome = () => navigation.navigate(ROUTES.houseForm, { initialValues: { status: 'Completed' } });

  return (
    <Screen kind="root" title="Home">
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
      {query.data?.map((house) => (
        <HouseCard
          key={house.id}
          house={house}
          onPress={() => navigation.navigate(ROUTES.homeDashboard, { houseId: house.id })}
        />
      ))}
      {query.data?.length > 0 && (
        <Button variant="secondary" icon="add" label="Add an existing home" onPress={addHome} />
      )}
    </Screen>
  );
}
