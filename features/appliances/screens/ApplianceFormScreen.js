// Adds or edits an appliance.
import Row from '../../../components/common/Row';
import AttachmentField from '../../../components/forms/AttachmentField';
import DateField from '../../../components/forms/DateField';
import LengthDateField from '../../../components/forms/LengthDateField';
import MoneyField from '../../../components/forms/MoneyField';
import TextField from '../../../components/forms/TextField';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import { WARRANTY_LENGTHS } from '../../warranties/constants';
import { applianceRecord } from '../services/applianceService';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

export default function ApplianceFormScreen({ route }) {
  return (
    <HouseRecordForm
      record={applianceRecord}
      noun="appliance"
      deletionMessage="Its invoice, photos and warranties go with it. Its services and AMCs stay under Maintenance, with their costs."
      hasDetailScreen
    >
      <TextField name="name" label="Name" placeholder="Washing machine" autoFocus={!route.params.recordId} />
      <Row isEqualWidth>
        <TextField name="brand" label="Brand" autoCapitalize="words" />
        <TextField name="model" label="Model" {...CODE_INPUT_PROPS} />
      </Row>
      <Row isEqualWidth>
        <DateField name="purchaseDate" label="Bought on" isOptional />
        <MoneyField name="pricePaise" label="Price" />
      </Row>
      <LengthDateField
        name="warrantyEnd"
        label="Warranty ends"
        startName="purchaseDate"
        isOptional
        {...WARRANTY_LENGTHS}
      />
      <AttachmentField name="invoices" label="Invoice" itemLabel="Invoice" isPdfAllowed />
      <TextField name="serial" label="Serial number" {...CODE_INPUT_PROPS} />
      <AttachmentField name="serialPlatePhotos" label="Serial plate" itemLabel="Serial plate photo" />
      <TextField name="note" label="Note" placeholder="Shop, helpline, filter size" isGrowing />
    </HouseRecordForm>
  );
}
