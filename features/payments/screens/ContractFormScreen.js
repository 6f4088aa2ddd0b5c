// Adds or edits a Contract. A new one goes on to offer the vendor's unlinked expenses.
import { useWatch } from 'react-hook-form';
import Footnote from '../../../components/common/Footnote';
import RecordForm from '../../../components/forms/RecordForm';
import { ROUTES } from '../../../constants/routes';
import { formatRupees } from '../../../utils/money';
import useHouse from '../../houses/hooks/useHouse';
import { resolveLoggedAdvance, resolveOverflow } from '../components/contractDialogs';
import ContractFields from '../components/ContractFields';
import { getUnscheduledPaise, newContractSchema, storedContractSchema } from '../services/contractSchema';
import { listUnlinkedExpenses } from '../services/paymentService';
import {
  createSchedule,
  getContractDefaults,
  getContractFormValues,
  updateSchedule,
} from '../services/scheduleService';

function describeCoverage(contract) {
  if (contract.installments.length === 0) return null;
  const unscheduledPaise = getUnscheduledPaise(contract);
  if (unscheduledPaise === 0) return 'The installments add up';
  const amountText = formatRupees(Math.abs(unscheduledPaise));
  return unscheduledPaise > 0 ? `${amountText} not scheduled yet` : `Installments are ${amountText} above what is left`;
}

function CoverageSummary() {
  const text = useWatch({ compute: describeCoverage });
  return text && <Footnote icon="calculator-outline" tone="secondary" text={text} />;
}

async function saveNewContract(deps, contract) {
  const { id: scheduleId, contactId } = await createSchedule(deps, contract);
  return { scheduleId, contactId, hasUnlinkedExpenses: (await listUnlinkedExpenses(deps, contract)).length > 0 };
}

export default function ContractFormScreen({ navigation, route }) {
  const { houseId, scheduleId, contactId = null } = route.params;
  const { houseName } = useHouse(houseId);

  function openNewContract({ hasUnlinkedExpenses, ...params }) {
    navigation.replace(ROUTES.scheduleDetail, { houseId, scheduleId: params.scheduleId });
    if (hasUnlinkedExpenses) navigation.navigate(ROUTES.expenseLinking, { houseId, ...params });
  }

  const addProps = {
    title: 'Add contract',
    schema: newContractSchema,
    loadValues: async (deps) => ({ ...(await getContractDefaults(deps, houseId)), contactId }),
    async confirmSave(deps, values) {
      const contract = await resolveOverflow(values);
      return contract && resolveLoggedAdvance(deps, contract);
    },
    onSave: saveNewContract,
    onSaved: openNewContract,
  };
  const editProps = {
    title: 'Edit contract',
    schema: storedContractSchema,
    loadValues: (deps) => getContractFormValues(deps, scheduleId),
    confirmSave: (deps, contract) => resolveOverflow(contract),
    onSave: (deps, contract) => updateSchedule(deps, scheduleId, contract),
  };

  return (
    <RecordForm
      isEditing={Boolean(scheduleId)}
      {...(scheduleId ? editProps : addProps)}
      subtitle={houseName}
      summary={<CoverageSummary />}
    >
      <ContractFields houseId={houseId} isNew={!scheduleId} />
    </RecordForm>
  );
}
