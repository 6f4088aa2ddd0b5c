// Shows the diary entry route.params.entryId.
import QueryStatus from '../../../components/common/QueryStatus';
import Screen from '../../../components/common/Screen';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useHouse from '../../houses/hooks/useHouse';
import EntryCard from '../components/EntryCard';
import { getDiaryEntry } from '../services/diaryQueries';

export default function DiaryEntryScreen({ route }) {
  const { houseId, entryId } = route.params;
  const { houseName, isCompleted } = useHouse(houseId);
  const query = useLiveQuery(getDiaryEntry, entryId);
  return (
    <Screen title="Diary entry" subtitle={houseName}>
      {query.data ? <EntryCard entry={query.data} isReadOnly={isCompleted} /> : <QueryStatus query={query} />}
    </Screen>
  );
}
