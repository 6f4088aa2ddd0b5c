// Names a new estimate, route.params.initialValues, or renames or moves route.params.estimateId.
import RecordForm from '../../../components/forms/RecordForm';
import SelectField from '../../../components/forms/SelectField';
import TextField from '../../../components/forms/TextField';
import { showToast } from '../../../contexts/overlays';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { listHouses } from '../../houses/services/houseService';
import { createEstimate, estimateSchema, getEstimate, updateEstimate } from '../services/estimateService';
import { NO_HOUSE_LABEL, buildHouseOptions } from '../services/houseOptions';

export default function EstimateFormScreen({ navigation, route }) {
  const { estimateId, initialValues } = route.params;
  const houses = useLiveQuery(listHouses).data ?? [];

  const addProps = {
    title: 'Save estimate',
    loadValues: () => initialValues,
    onSave: createEstimate,
    onSaved() {
      showToast('Added to Saved estimates');
      navigation.goBack();
    },
  };
  const editProps = {
    title: 'Rename or move',
    isEditing: true,
    loadValues: (deps) => getEstimate(deps, estimateId),
    onSave: (deps, values) => updateEstimate(deps, estimateId, values),
  };

  return (
    <RecordForm schema={estimateSchema} {...(estimateId ? editProps : addProps)}>
      <TextField
        name="name"
        label="Name"
        placeholder="Roof slab"
        autoFocus={!estimateId}
        selectTextOnFocus={!estimateId}
      />
      <SelectField
        name="houseId"
        label="House"
        options={buildHouseOptions(houses)}
        placeholder={NO_HOUSE_LABEL}
        hint="All saved estimates are also in the Calculators tab. You can move one to another house later."
      />
    </RecordForm>
  );
}
