// Logs use or counts stock, and edits those moves and an opening stock.
import { useWatch } from 'react-hook-form';
import DateField from '../../../components/forms/DateField';
import NumberField from '../../../components/forms/NumberField';
import TextField from '../../../components/forms/TextField';
import { showToast } from '../../../contexts/overlays';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { fromThousandths, toThousandths } from '../../../utils/quantities';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import MaterialField from '../components/MaterialField';
import { resolveEarlyUse } from '../components/openingStockDialogs';
import { findMaterial, listMaterials } from '../services/materialQueries';
import { stockEntrySchema, stockLevelSchema } from '../services/materialSchemas';
import { formatStockQuantity } from '../services/materialText';
import { saveReconciledStockEntry } from '../services/openingStock';
import {
  deleteStockMove,
  getPrecedingThousandths,
  getStockEntry,
  getStockEntryDefaults,
} from '../services/stockMoveService';

const KIND_TEXTS = {
  Use: { noun: 'use', title: 'Log use', quantityLabel: 'Quantity used', notePlaceholder: 'Where it was used' },
  Count: {
    noun: 'stock count',
    title: 'Count stock',
    quantityLabel: 'Quantity on site',
    notePlaceholder: 'Why it differs',
  },
  Opening: { noun: 'opening stock', title: 'Add opening stock', quantityLabel: 'Opening stock' },
};

function describeCount(qty, recordedThousandths, unit) {
  const formatStock = (thousandths) => formatStockQuantity(fromThousandths(thousandths), unit);
  const recordedText = `Your records show ${formatStock(recordedThousandths)}`;
  const difference = stockLevelSchema.safeParse(qty).success ? toThousandths(qty) - recordedThousandths : 0;
  if (difference === 0) return recordedText;
  return `${recordedText}, so ${formatStock(Math.abs(difference))} will be ${difference > 0 ? 'added' : 'taken off'}`;
}

function StockMoveFields({ houseId, kind, moveId }) {
  const [materialId, qty, date] = useWatch({ name: ['materialId', 'qty', 'date'] });
  const material = useLiveQuery(findMaterial, materialId).data;
  const recordedThousandths = useLiveQuery(getPrecedingThousandths, { materialId, date, moveId }).data;
  const hasCountHint = kind === 'Count' && Boolean(material) && recordedThousandths !== undefined;
  return (
    <>
      <MaterialField houseId={houseId} material={material} />
      <NumberField
        name="qty"
        label={KIND_TEXTS[kind].quantityLabel}
        suffix={material?.unit}
        hint={hasCountHint && describeCount(qty, recordedThousandths, material.unit)}
        autoFocus={!moveId && materialId !== null}
      />
      <DateField name="date" label="Date" />
      <TextField name="note" label="Note" placeholder={KIND_TEXTS[kind].notePlaceholder} isGrowing />
    </>
  );
}

async function findOnlyMaterialId(deps, houseId) {
  const materials = (await listMaterials(deps, houseId)).filter(({ isArchived }) => !isArchived);
  return materials.length === 1 ? materials[0].id : null;
}

export default function StockMoveFormScreen({ navigation, route }) {
  const { houseId, kind = 'Use', materialId, recordId } = route.params;
  const record = {
    schema: stockEntrySchema,
    getDefaults: async (deps) => ({
      ...getStockEntryDefaults(deps),
      kind,
      materialId: materialId ?? (await findOnlyMaterialId(deps, houseId)),
    }),
    getFormValues: getStockEntry,
    create: saveReconciledStockEntry,
    update: (deps, id, entry) => saveReconciledStockEntry(deps, entry, id),
    remove: deleteStockMove,
  };

  function closeForm(move) {
    if (!move) showToast('The count matches your records');
    navigation.goBack();
  }

  async function getNextValues(deps, { date }) {
    showToast('Use saved');
    return { ...(await record.getDefaults(deps)), date };
  }

  const addProps = { title: KIND_TEXTS[kind].title, getNextValues: kind === 'Use' && getNextValues };
  return (
    <HouseRecordForm
      record={record}
      noun={KIND_TEXTS[kind].noun}
      deletionMessage="The stock is worked out again without it."
      confirmSave={(deps, entry) => resolveEarlyUse(deps, entry, recordId)}
      onSaved={closeForm}
      isConstructionRecord
      {...(!recordId && addProps)}
    >
      <StockMoveFields houseId={houseId} kind={kind} moveId={recordId} />
    </HouseRecordForm>
  );
}
