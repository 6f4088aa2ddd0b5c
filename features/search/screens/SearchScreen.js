// Searches every kind of record in route.params.houseId or, without it, in all houses.
import { useState } from 'react';
import Button from '../../../components/common/Button';
import SearchBox from '../../../components/common/SearchBox';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { findOption } from '../../../utils/collections';
import SearchResultList from '../components/SearchResultList';
import { RECORD_TYPES, SEARCH_DEBOUNCE_MS } from '../constants';
import useDebouncedValue from '../hooks/useDebouncedValue';
import useSearchScope from '../hooks/useSearchScope';
import { getSearchPreview } from '../services/searchService';

const NO_QUERY = {
  icon: 'search-outline',
  title: 'Find a bill, a paper or a person',
  message:
    'Type a name, a word from a note or document, an amount like 1.5 lakh, or a phone, serial or vehicle number.',
};
const NO_MATCHES = {
  icon: 'search-outline',
  title: 'Nothing matches',
  message: 'Try fewer words or part of a word. An amount must be exact, and a scan is found by its title only.',
};

export default function SearchScreen({ navigation, route }) {
  const { houseId } = route.params ?? {};
  const scope = useSearchScope(houseId);
  const [queryText, setQueryText] = useState('');
  const query = useDebouncedValue(queryText.trim(), SEARCH_DEBOUNCE_MS);
  const previewQuery = useLiveQuery(getSearchPreview, { houseId, query });
  const hasSearched = Boolean(previewQuery.data?.query);
  const hasOtherHouses = Boolean(houseId) && scope.houses.length > 1;

  return (
    <SearchResultList
      title="Search"
      subtitle={scope.label}
      scope={scope}
      query={previewQuery}
      rows={previewQuery.data?.rows}
      toolbar={<SearchBox label="Search words or an amount" autoFocus value={queryText} onChange={setQueryText} />}
      getSection={(row) => ({ title: findOption(RECORD_TYPES, row.recordType).label })}
      emptyState={hasSearched ? NO_MATCHES : NO_QUERY}
      listFooter={
        hasSearched &&
        hasOtherHouses && (
          <Button
            variant="secondary"
            label="Search all houses"
            onPress={() => navigation.setParams({ houseId: undefined })}
          />
        )
      }
    />
  );
}
