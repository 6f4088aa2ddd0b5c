// Adds a material with its opening stock, or edits one.
import { useFormContext, useWatch } from 'react-hook-form';
import Chip from '../../../components/common/Chip';
import ChipGroup from '../../../components/common/ChipGroup';
import Column from '../../../components/common/Column';
import Row from '../../../components/common/Row';
import DateField from '../../../components/forms/DateField';
import NumberField from '../../../components/forms/NumberField';
import SelectField from '../../../components/forms/SelectField';
import TextField from '../../../components/forms/TextField';
import { confirmAction, pickOption } from '../../../components/overlays/dialogs';
import useIsNarrow from '../../../hooks/useIsNarrow';
import { EXPENSE_CATEGORIES } from '../../expenses/constants';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import UnitField from '../components/UnitField';
import { USUAL_MATERIALS } from '../constants';
import { hasDuplicateMaterial, materialRecord, suggestMaterialFields } from '../services/materialService';

const USUAL_LABEL = 'Usual materials';
const USUAL_OPTIONS = USUAL_MATERIALS.map(({ name }) => ({ key: name, label: name }));
const CHIP_COUNT = 3;

function MaterialFields({ isNew }) {
  const form = useFormContext();
  const isNarrow = useIsNarrow();
  const [materialName, unit] = useWatch({ name: ['name', 'unit'] });

  // The unit and category follow the name of a new material until the owner chooses them.
  function applySuggestions(newName) {
    if (!isNew) return;
    const suggestion = suggestMaterialFields(newName);
    if (!form.getValues('isUnitChosen')) form.setValue('unit', suggestion.unit);
    if (!form.getValues('isCategoryChosen')) form.setValue('category', suggestion.category);
  }

  function selectName(usualName) {
    if (!usualName) return;
    form.setValue('name', usualName, { shouldValidate: true });
    applySuggestions(usualName);
  }

  return (
    <>
      <Column gap="sm">
        <TextField name="name" label="Material" placeholder="Type a name, or pick one" onChange={applySuggestions} />
        {isNew && (
          <ChipGroup
            label={USUAL_LABEL}
            options={USUAL_OPTIONS.slice(0, CHIP_COUNT)}
            value={materialName}
            onChange={selectName}
          >
            <Chip
              label={`All ${USUAL_OPTIONS.length}`}
              hasMenu
              onPress={async () => selectName(await pickOption({ title: USUAL_LABEL, options: USUAL_OPTIONS }))}
            />
          </ChipGroup>
        )}
      </Column>
      <UnitField
        name="unit"
        hint={!isNew && 'Changing the unit does not convert the quantities'}
        onChange={() => form.setValue('isUnitChosen', true)}
      />
      {isNew && (
        <Row isEqualWidth>
          <NumberField name="stock" label="Stock on site" suffix={unit} placeholder="0" />
          <DateField name="date" label="As on" isCompact={isNarrow} />
        </Row>
      )}
      <NumberField
        name="reorderLevel"
        label="Reorder level"
        suffix={unit}
        placeholder="0"
        hint="The dashboard warns you at this stock or below"
      />
      <SelectField
        name="category"
        label="Expense category"
        hint="Its deliveries count under this"
        options={EXPENSE_CATEGORIES}
        onChange={() => form.setValue('isCategoryChosen', true)}
      />
    </>
  );
}

export default function MaterialFormScreen({ route }) {
  const { recordId } = route.params;

  async function confirmSave(deps, values) {
    if (!(await hasDuplicateMaterial(deps, values, recordId))) return values;
    const message = `This house already has ${values.name.trim()}. A second one keeps its own stock.`;
    return (
      (await confirmAction({
        title: 'Already in your list',
        message,
        confirmLabel: 'Save anyway',
        cancelLabel: 'Go back',
      })) && values
    );
  }

  return (
    <HouseRecordForm
      record={materialRecord}
      noun="material"
      deletionMessage="Its deliveries, use and counts go with it. Expenses and purchases on credit stay, with their bill photos."
      confirmSave={confirmSave}
      isConstructionRecord
      hasDetailScreen
    >
      <MaterialFields isNew={!recordId} />
    </HouseRecordForm>
  );
}
