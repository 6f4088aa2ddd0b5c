// A RecordList of search results, each of which opens its record.
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import ListRow from '../../../components/common/ListRow';
import RecordList from '../../../components/common/RecordList';
import { pickOption } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { findOption } from '../../../utils/collections';
import DocumentRow from '../../documents/components/DocumentRow';
import { RECORD_TYPES } from '../constants';
import { getResultRoute } from '../services/resultRoutes';
import RecordResultRow from './RecordResultRow';

/** @param props.scope The result of useSearchScope. Other props go to RecordList. */
export default function SearchResultList({ scope, ...listProps }) {
  const navigation = useNavigation();
  const { houseId, houses, housesQuery } = scope;
  const hasHouseName = !houseId && houses.length > 1;

  function openRoute({ name, params }) {
    Keyboard.dismiss();
    navigation.navigate(name, params);
  }

  function chooseHouseId() {
    if (!hasHouseName) return houseId ?? houses[0].id;
    const options = houses.map((house) => ({ key: house.id, label: house.name, icon: 'home-outline' }));
    return pickOption({ title: 'For which house?', options });
  }

  // A contact of all houses has one account in each.
  async function openSharedContact(row) {
    const accountHouseId = await chooseHouseId();
    if (accountHouseId) openRoute(getResultRoute({ ...row, houseId: accountHouseId }));
  }

  function renderRow(row) {
    const { recordType, query } = row;
    if (row.isOverflow) {
      return (
        <ListRow
          aria-label={`Show all: ${findOption(RECORD_TYPES, recordType).label}`}
          title="Show all"
          titleTone="accent"
          hasChevron
          onPress={() => openRoute({ name: ROUTES.searchMatches, params: { houseId, recordType, query } })}
        />
      );
    }
    if (recordType === 'Document') return <DocumentRow row={row} hasHouseName={hasHouseName} />;
    const isSharedContact = recordType === 'Contact' && row.houseId === null;
    return (
      <RecordResultRow
        row={isSharedContact ? { ...row, houseName: 'All houses' } : row}
        hasHouseName={hasHouseName}
        onPress={() => (isSharedContact ? openSharedContact(row) : openRoute(getResultRoute(row)))}
      />
    );
  }

  return <RecordList headerQueries={[housesQuery]} renderRow={renderRow} {...listProps} />;
}
