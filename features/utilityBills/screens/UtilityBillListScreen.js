// The utility bills and connections of route.params.houseId.
import HouseListSwitcher from '../../houses/components/HouseListSwitcher';
import BillList from '../components/BillList';
import ConnectionList from '../components/ConnectionList';

const LISTS = [
  { key: 'Bills', label: 'Bills', List: BillList },
  { key: 'Connections', label: 'Connections', List: ConnectionList },
];

export default function UtilityBillListScreen() {
  return <HouseListSwitcher title="Utility bills" lists={LISTS} />;
}
