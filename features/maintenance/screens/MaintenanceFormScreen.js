// Adds or edits a service or a repair.
import { useFormContext, useWatch } from 'react-hook-form';
import Row from '../../../components/common/Row';
import AttachmentField from '../../../components/forms/AttachmentField';
import DateField from '../../../components/forms/DateField';
import LengthDateField from '../../../components/forms/LengthDateField';
import MoneyField from '../../../components/forms/MoneyField';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import { showDialog } from '../../../components/overlays/dialogs';
import { addCalendarMonths, formatDate } from '../../../utils/dates';
import ContactField from '../../contacts/components/ContactField';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import CoverageNotice from '../components/CoverageNotice';
import SubjectFields from '../components/SubjectFields';
import { NEXT_SERVICE_MONTH_COUNTS } from '../constants';
import { findOpenService } from '../services/maintenanceQueries';
import { getNextServiceFields, maintenanceRecord } from '../services/maintenanceService';
import { getApplianceSubject } from '../services/subjects';

/** Asks whether a new entry was the open next service of an earlier one. */
async function confirmPredecessor(deps, entry) {
  const openService = !entry.id && !entry.predecessorId && (await findOpenService(deps, entry));
  if (!openService) return entry;
  const answer = await showDialog({
    title: `Was this the service due on ${formatDate(openService.nextServiceDate)}?`,
    message: `You set that date after the work on ${formatDate(openService.date)}. If this was it, its reminder ends.`,
    actions: [
      { key: { predecessorId: null }, label: 'No, that is still due' },
      { key: { predecessorId: openService.id }, label: 'Yes, this was it', variant: 'primary' },
    ],
  });
  return answer && { ...entry, ...answer };
}

function NextServiceFields() {
  const { defaultValues } = useFormContext().formState;
  const isUnchanged = useWatch({ name: 'nextServiceDate' }) === defaultValues.nextServiceDate;
  return (
    <>
      <LengthDateField
        name="nextServiceDate"
        label="Next service"
        detail={isUnchanged && defaultValues.successorId && 'Done'}
        startName="date"
        chipMonthCounts={NEXT_SERVICE_MONTH_COUNTS}
        getDate={addCalendarMonths}
        isOptional
      />
      {isUnchanged && defaultValues.isDismissed && defaultValues.nextServiceDate && !defaultValues.successorId && (
        <SwitchField name="isDismissed" label="Dismissed" hint="Switch this off to be reminded again." />
      )}
    </>
  );
}

export default function MaintenanceFormScreen({ route }) {
  const { houseId, applianceId, predecessorId } = route.params;
  return (
    <HouseRecordForm
      record={maintenanceRecord}
      noun="service or repair"
      deletionMessage="Its cost, bill and next service go with it."
      loadInitialValues={(deps) =>
        predecessorId
          ? getNextServiceFields(deps, predecessorId)
          : applianceId && getApplianceSubject(deps, applianceId)
      }
      confirmSave={confirmPredecessor}
    >
      <SubjectFields houseId={houseId} />
      <Row isEqualWidth>
        <DateField name="date" label="Date" />
        <MoneyField name="costPaise" label="Cost" />
      </Row>
      <CoverageNotice houseId={houseId} />
      <ContactField name="contactId" label="Done by" houseId={houseId} newContactKind="ServiceTechnician" />
      <NextServiceFields />
      <TextField name="note" label="Note" placeholder="What was done" isGrowing />
      <AttachmentField name="bills" label="Bill" itemLabel="Bill" isPdfAllowed />
    </HouseRecordForm>
  );
}
