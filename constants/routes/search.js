// The search across records. The comment after a name lists its params.

export const SEARCH_ROUTES = {
  search: 'Search', // houseId?
  searchMatches: 'SearchMatches', // recordType, query, houseId?
};
