// An optional appliance of the house. Renders nothing if the house has none. Other props go to SelectField.
import SelectField from '../../../components/forms/SelectField';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { joinDetails } from '../../../utils/text';
import { getApplianceIcon } from '../services/applianceIcons';
import { listAppliances } from '../services/applianceService';

const NO_APPLIANCE_OPTION = { key: null, label: 'No appliance', icon: 'remove-circle-outline' };

export default function ApplianceField({ houseId, ...props }) {
  const appliances = useLiveQuery(listAppliances, { houseId }).data;
  if (appliances?.length === 0) return null;
  const options = (appliances ?? []).map(({ id, name, brand, model }) => ({
    key: id,
    label: name,
    icon: getApplianceIcon(name),
    detail: joinDetails(brand, model),
    synonyms: [brand, model],
  }));
  return (
    <SelectField
      name="applianceId"
      label="Appliance"
      placeholder="None"
      {...props}
      options={[NO_APPLIANCE_OPTION, ...options]}
    />
  );
}
