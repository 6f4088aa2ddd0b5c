// Who did a service. A new entry offers the recent vendors as chips.
import { useWatch } from 'react-hook-form';
import Column from '../../../components/common/Column';
import useLiveQuery from '../../../hooks/useLiveQuery';
import ContactField from '../../contacts/components/ContactField';
import RecentVendorChips from '../../expenses/components/RecentVendorChips';
import { listRecentServiceVendors } from '../services/subjects';

// A category that the form opened with, such as that of an appliance, is kept too.
function VendorChips({ houseId }) {
  const category = useWatch({ name: 'category' });
  const vendors = useLiveQuery(listRecentServiceVendors, houseId).data ?? [];
  return (
    <RecentVendorChips vendors={vendors.map((vendor) => ({ ...vendor, category: category ?? vendor.category }))} />
  );
}

export default function ServiceVendorField({ houseId, isNew }) {
  return (
    <Column gap="sm">
      <ContactField name="contactId" label="Done by" houseId={houseId} newContactKind="ServiceTechnician" />
      {isNew && <VendorChips houseId={houseId} />}
    </Column>
  );
}
