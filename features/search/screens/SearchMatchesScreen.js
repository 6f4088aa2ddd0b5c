// Lists every record of route.params.recordType that matches route.params.query.
import usePagedQuery from '../../../hooks/usePagedQuery';
import { findOption } from '../../../utils/collections';
import { joinDetails } from '../../../utils/text';
import SearchResultList from '../components/SearchResultList';
import { RECORD_TYPES } from '../constants';
import useSearchScope from '../hooks/useSearchScope';
import { listSearchMatches } from '../services/searchService';

const NO_MATCHES = { icon: 'search-outline', title: 'Nothing matches now', message: 'Go back to change the search.' };

export default function SearchMatchesScreen({ route }) {
  const { houseId, recordType, query } = route.params;
  const scope = useSearchScope(houseId);
  const matchQuery = usePagedQuery(listSearchMatches, { houseId, recordType, query });

  return (
    <SearchResultList
      title={findOption(RECORD_TYPES, recordType).label}
      subtitle={joinDetails(`“${query}”`, scope.label)}
      scope={scope}
      query={matchQuery}
      emptyState={NO_MATCHES}
    />
  );
}
