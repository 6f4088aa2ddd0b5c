// The utility connections of a house. Other props go to RecordList.
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/common/ListRow';
import RecordList from '../../../components/common/RecordList';
import { ROUTES } from '../../../constants/routes';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { findOption } from '../../../utils/collections';
import { joinDetails } from '../../../utils/text';
import { REPEAT_INTERVALS } from '../constants';
import { listConnectionPage, toConnectionOption } from '../services/connectionService';

const NO_CONNECTIONS = {
  icon: 'repeat-outline',
  title: 'No connections yet',
  message:
    'Add each meter or account with its consumer number and how often its bill comes, and you are reminded each time.',
};

export default function ConnectionList({ houseId, ...listProps }) {
  const navigation = useNavigation();
  const connectionQuery = usePagedQuery(listConnectionPage, { houseId });

  function renderRow(connection) {
    const { icon, label, detail } = toConnectionOption(connection);
    return (
      <ListRow
        icon={icon}
        title={label}
        subtitle={joinDetails(detail, findOption(REPEAT_INTERVALS, connection.repeatMonthCount).label)}
        hasChevron
        onPress={() => navigation.navigate(ROUTES.connectionDetail, { houseId, connectionId: connection.id })}
      />
    );
  }

  return (
    <RecordList
      {...listProps}
      query={connectionQuery}
      renderRow={renderRow}
      emptyState={NO_CONNECTIONS}
      addLabel="Add connection"
      onAdd={() => navigation.navigate(ROUTES.connectionForm, { houseId })}
    />
  );
}
