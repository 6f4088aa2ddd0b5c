// Chooses between the balances of all vendors (null) and the statement of one.
import QueryStatus from '../../../components/common/QueryStatus';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { toContactOption } from '../../contacts/services/contactOptions';
import { listContacts } from '../../contacts/services/contactService';
import OptionSelect from './OptionSelect';

const ALL_VENDORS = { key: null, label: 'All vendors', icon: 'people-outline' };

export default function VendorSelect({ houseId, value, onChange }) {
  const query = useLiveQuery(listContacts, houseId, { isArchivedIncluded: true });
  if (query.error) return <QueryStatus query={query} />;

  const options = [ALL_VENDORS, ...(query.data ?? []).map(toContactOption)];
  return <OptionSelect label="Vendor" options={options} value={value} onChange={onChange} />;
}
