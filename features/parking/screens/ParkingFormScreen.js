// Adds or edits a parking slot.
import ChoiceField from '../../../components/forms/ChoiceField';
import TextField from '../../../components/forms/TextField';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import { VEHICLE_TYPES } from '../constants';
import { parkingSlotRecord } from '../services/parkingService';

export default function ParkingFormScreen({ route }) {
  return (
    <HouseRecordForm record={parkingSlotRecord} noun="parking slot" deletionMessage="Its vehicle number goes with it.">
      <TextField name="label" label="Slot" placeholder="Portico, or B-12" autoFocus={!route.params.recordId} />
      <ChoiceField name="vehicleType" label="Vehicle" options={VEHICLE_TYPES} hasIcons />
      <TextField
        name="vehicleNo"
        label="Vehicle number"
        placeholder="TN 58 AB 1234"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </HouseRecordForm>
  );
}
