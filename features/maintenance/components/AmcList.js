// The AMCs of a house: the current ones, then those that ended. Other props go to RecordList.
import { useNavigation } from '@react-navigation/native';
import RecordList from '../../../components/common/RecordList';
import { ROUTES } from '../../../constants/routes';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useToday from '../../../hooks/useToday';
import { listAmcPage } from '../services/amcService';
import AmcRow from './AmcRow';

const NO_AMCS = {
  icon: 'document-text-outline',
  title: 'No AMCs yet',
  message: 'Add each annual maintenance contract, and you are reminded a week before it ends.',
};

export default function AmcList({ houseId, ...listProps }) {
  const navigation = useNavigation();
  const today = useToday();
  const amcQuery = usePagedQuery(listAmcPage, { houseId });
  return (
    <RecordList
      {...listProps}
      query={amcQuery}
      getSection={(amc) => ({ title: amc.end < today ? 'Ended' : 'Current' })}
      renderRow={(amc) => <AmcRow amc={amc} />}
      emptyState={NO_AMCS}
      addLabel="Add AMC"
      onAdd={() => navigation.navigate(ROUTES.amcForm, { houseId })}
    />
  );
}
