// The field materialId: a material of the house, picked from a sheet.
import SelectButton from '../../../components/common/SelectButton';
import FieldFrame from '../../../components/forms/FieldFrame';
import useFormField from '../../../components/forms/useFormField';
import { pickOption } from '../../../components/overlays/dialogs';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { useDeps } from '../../../contexts/DepsContext';
import { normalizeSearchText } from '../../../utils/text';
import { USUAL_MATERIALS } from '../constants';
import { listMaterials } from '../services/materialQueries';
import { formatStockQuantity } from '../services/materialText';

const LABEL = 'Material';

const describeStock = ({ stock, unit }) => `${formatStockQuantity(stock, unit)} in stock`;
const toOption = (material) => ({
  key: material.id,
  label: material.name,
  icon: 'cube-outline',
  detail: describeStock(material),
});

/** Returns props of OptionSheet that also offer the usual materials and a typed name, each with the key `{ name }`. */
function buildCreationProps(materials) {
  const isAbsent = (list, name) => list.every((item) => normalizeSearchText(item.name) !== normalizeSearchText(name));
  const usualOptions = USUAL_MATERIALS.filter(({ name }) => isAbsent(materials, name)).map(({ name }) => ({
    key: { name },
    label: name,
    icon: 'add',
  }));
  return {
    options: [...materials.map(toOption), ...usualOptions],
    searchProps: { label: 'Search or type a new material', maxLength: MAX_NAME_LENGTH },
    getQueryOption: (name) =>
      name !== '' &&
      isAbsent([...materials, ...USUAL_MATERIALS], name) && {
        key: { name },
        label: `Add “${name}”`,
        icon: 'add',
        tone: 'accent',
      },
  };
}

/**
 * @param props.material The chosen material, which has no id while it is new.
 * @param props.onCreate Allows a material that the house does not have yet, and takes its name.
 */
export default function MaterialField({ houseId, material, onChange, onCreate }) {
  const deps = useDeps();
  const { value, setValue, errorMessage, isReadOnly } = useFormField('materialId', (id) => id && onChange?.(id));

  async function chooseMaterial() {
    const materials = await listMaterials(deps, houseId);
    const choice = await pickOption({
      title: LABEL,
      selectedKey: value,
      ...(onCreate
        ? buildCreationProps(materials)
        : { options: materials.filter(({ isArchived }) => !isArchived).map(toOption) }),
    });
    if (choice === undefined) return;
    await setValue(choice.name ? null : choice);
    if (choice.name) await onCreate(choice.name);
  }

  return (
    <FieldFrame
      name="materialId"
      label={LABEL}
      detail={material?.id && describeStock(material)}
      errorMessage={errorMessage}
    >
      <SelectButton
        label={LABEL}
        text={material?.name ?? (value ? ' ' : '')}
        placeholder="Choose"
        isInvalid={Boolean(errorMessage)}
        isDisabled={isReadOnly}
        onPress={chooseMaterial}
      />
    </FieldFrame>
  );
}
