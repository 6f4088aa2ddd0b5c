// Adds or edits a warranty of the house or, with initialValues.applianceId, a further warranty of an appliance.
import { useWatch } from 'react-hook-form';
import AttachmentField from '../../../components/forms/AttachmentField';
import DateField from '../../../components/forms/DateField';
import LengthDateField from '../../../components/forms/LengthDateField';
import TextField from '../../../components/forms/TextField';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { findRecord } from '../../../services/database/records';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import { WARRANTY_LENGTHS } from '../constants';
import { warrantyRecord } from '../services/warrantyService';

function ItemField({ isNew }) {
  const applianceId = useWatch({ name: 'applianceId' });
  const appliance = useLiveQuery(findRecord, 'appliances', applianceId).data;
  return (
    <TextField
      name="item"
      label="What it covers"
      detail={appliance?.name}
      placeholder={applianceId ? 'Compressor, or extended' : 'Terrace waterproofing'}
      hint={isNew && !applianceId && 'For an appliance, add the warranty on its own page.'}
      autoFocus={isNew}
    />
  );
}

export default function WarrantyFormScreen({ route }) {
  return (
    <HouseRecordForm
      record={warrantyRecord}
      noun="warranty"
      deletionMessage="Its document and its reminder go with it."
    >
      <ItemField isNew={!route.params.recordId} />
      <DateField name="start" label="Starts" isOptional />
      <LengthDateField name="end" label="Ends" startName="start" {...WARRANTY_LENGTHS} />
      <AttachmentField name="documents" label="Warranty document" itemLabel="Document" isPdfAllowed />
      <TextField name="note" label="Note" placeholder="Whom to call" isGrowing />
    </HouseRecordForm>
  );
}
