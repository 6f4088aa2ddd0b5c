// Adds or edits a service or a repair.
import { useWatch } from 'react-hook-form';
import Row from '../../../components/common/Row';
import AttachmentField from '../../../components/forms/AttachmentField';
import DateField from '../../../components/forms/DateField';
import LengthDateField from '../../../components/forms/LengthDateField';
import MoneyField from '../../../components/forms/MoneyField';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import { showDialog } from '../../../components/overlays/dialogs';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { findRecord } from '../../../services/database/records';
import { addCalendarMonths, formatDate } from '../../../utils/dates';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import CoverageNotice from '../components/CoverageNotice';
import ServiceVendorField from '../components/ServiceVendorField';
import SubjectFields from '../components/SubjectFields';
import SuccessorNotice from '../components/SuccessorNotice';
import { NEXT_SERVICE_MONTH_COUNTS } from '../constants';
import { findOpenService } from '../services/maintenanceQueries';
import { getNextServiceFields, isSameNextService, maintenanceRecord } from '../services/maintenanceService';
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

function NextServiceFields({ storedEntry }) {
  const [date, nextServiceDate] = useWatch({ name: ['date', 'nextServiceDate'] });
  const isUnchanged = Boolean(storedEntry) && isSameNextService({ date, nextServiceDate }, storedEntry);
  return (
    <>
      <LengthDateField
        name="nextServiceDate"
        label="Next service"
        detail={isUnchanged && storedEntry.successorId && 'Done'}
        startName="date"
        chipMonthCounts={NEXT_SERVICE_MONTH_COUNTS}
        getDate={addCalendarMonths}
        isOptional
      />
      {isUnchanged && storedEntry.isDismissed && storedEntry.nextServiceDate && !storedEntry.successorId && (
        <SwitchField name="isDismissed" label="Dismissed" hint="Switch this off to be reminded again." />
      )}
    </>
  );
}

export default function MaintenanceFormScreen({ route }) {
  const { houseId, recordId, applianceId, predecessorId } = route.params;
  const storedEntry = useLiveQuery(findRecord, 'maintenanceEntries', recordId).data;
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
      {storedEntry?.nextServiceDate && !storedEntry.successorId && !storedEntry.isDismissed && (
        <SuccessorNotice
          icon="checkmark-outline"
          message={`Mark the next service done (due ${formatDate(storedEntry.nextServiceDate)})`}
        />
      )}
      <SubjectFields houseId={houseId} />
      <Row isEqualWidth>
        <DateField name="date" label="Date" />
        <MoneyField name="costPaise" label="Cost" />
      </Row>
      <CoverageNotice houseId={houseId} />
      <ServiceVendorField houseId={houseId} isNew={!recordId} />
      <NextServiceFields storedEntry={storedEntry} />
      <TextField name="note" label="Note" placeholder="What was done" isGrowing />
      <AttachmentField name="bills" label="Bill" itemLabel="Bill" isPdfAllowed />
    </HouseRecordForm>
  );
}
