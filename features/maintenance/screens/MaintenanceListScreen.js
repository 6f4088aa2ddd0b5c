// The services, repairs and AMCs of route.params.houseId.
import HouseListSwitcher from '../../houses/components/HouseListSwitcher';
import AmcList from '../components/AmcList';
import ServiceList from '../components/ServiceList';

const LISTS = [
  { key: 'Services', label: 'Services', List: ServiceList },
  { key: 'Amcs', label: 'AMCs', List: AmcList },
];

export default function MaintenanceListScreen() {
  return <HouseListSwitcher title="Maintenance" lists={LISTS} />;
}
