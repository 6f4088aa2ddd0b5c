// Adds, renews or edits an AMC.
import { useWatch } from 'react-hook-form';
import Row from '../../../components/common/Row';
import AttachmentField from '../../../components/forms/AttachmentField';
import DateField from '../../../components/forms/DateField';
import LengthDateField from '../../../components/forms/LengthDateField';
import MoneyField from '../../../components/forms/MoneyField';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import useLiveQuery from '../../../hooks/useLiveQuery';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import SubjectFields from '../components/SubjectFields';
import SuccessorNotice from '../components/SuccessorNotice';
import { AMC_MONTH_COUNTS } from '../constants';
import { amcRecord, getAmcRenewalFields, isAmcRenewable } from '../services/amcService';
import { getApplianceSubject } from '../services/subjects';

function DismissalField() {
  const successorId = useWatch({ name: 'successorId' });
  return !successorId && <SwitchField name="isDismissed" label="Not renewing" hint="No reminder when this AMC ends." />;
}

export default function AmcFormScreen({ route }) {
  const { houseId, recordId, applianceId, predecessorId } = route.params;
  const isRenewable = useLiveQuery(isAmcRenewable, recordId).data;
  return (
    <HouseRecordForm
      record={amcRecord}
      noun="AMC"
      {...(predecessorId && { title: 'Renew AMC' })}
      deletionMessage="Its amount, contract and reminder go with it. The services done under it stay."
      loadInitialValues={(deps) =>
        predecessorId ? getAmcRenewalFields(deps, predecessorId) : applianceId && getApplianceSubject(deps, applianceId)
      }
    >
      {isRenewable && <SuccessorNotice icon="refresh-outline" message="Renew this AMC" />}
      <TextField name="provider" label="Provider" autoCapitalize="words" autoFocus={!recordId && !predecessorId} />
      <SubjectFields houseId={houseId} />
      <Row isEqualWidth>
        <DateField name="start" label="Starts" />
        <MoneyField name="amountPaise" label="Amount" />
      </Row>
      <LengthDateField name="end" label="Ends" startName="start" chipMonthCounts={AMC_MONTH_COUNTS} />
      <TextField name="note" label="Note" placeholder="Three visits, filters included" isGrowing />
      <AttachmentField name="documents" label="Contract" itemLabel="Contract" isPdfAllowed />
      {recordId && <DismissalField />}
    </HouseRecordForm>
  );
}
