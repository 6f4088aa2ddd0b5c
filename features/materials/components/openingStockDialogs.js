// Asks how a move that is dated before the opening stock relates to it. Each function is a `confirmSave` of RecordForm.
import { showDialog } from '../../../components/overlays/dialogs';
import { formatDate } from '../../../utils/dates';
import { fromThousandths, toThousandths } from '../../../utils/quantities';
import { getMaterial } from '../services/materialQueries';
import { formatStockQuantity } from '../services/materialText';
import { findOpeningShortfall, getOpeningOverlap } from '../services/openingStock';

/**
 * Resolves to values with `isInOpeningStock`, or to null to go back.
 * @param dialog.answers A list of `{ key, label, stockThousandths }`; falsy entries are skipped.
 */
async function askOpeningQuestion(values, { title, question, material, opening, answers }) {
  const formatStock = (thousandths) => formatStockQuantity(fromThousandths(thousandths), material.unit);
  const isInOpeningStock = await showDialog({
    title,
    message: `You entered ${formatStock(opening.quantityThousandths)} of ${material.name} as on ${formatDate(opening.date)}. ${question}`,
    actions: [
      { label: 'Go back' },
      ...answers.filter(Boolean).map(({ key, label, stockThousandths }) => ({
        key,
        label: `${label}: ${formatStock(stockThousandths)} now`,
        variant: key ? 'primary' : 'secondary',
      })),
    ],
  });
  return isInOpeningStock === undefined ? null : { ...values, isInOpeningStock };
}

export async function resolveEarlyUse(deps, entry, moveId) {
  const shortfall = await findOpeningShortfall(deps, entry, moveId);
  if (!shortfall?.shortfallThousandths) return entry;
  const { opening, shortfallThousandths, isDeductible, stockThousandths } = shortfall;
  return askOpeningQuestion(entry, {
    title: 'Used before your opening stock',
    question: 'Was that what was left after this use?',
    material: await getMaterial(deps, entry.materialId),
    opening,
    answers: [
      isDeductible && { key: false, label: 'No, take it off', stockThousandths },
      { key: true, label: 'Yes', stockThousandths: stockThousandths + shortfallThousandths },
    ],
  });
}

export async function resolveEarlyDelivery(deps, delivery) {
  const { openings, overlapThousandths } = await getOpeningOverlap(deps, delivery);
  if (overlapThousandths === 0) return delivery;
  const material = await getMaterial(deps, delivery.materialId);
  const stockThousandths = toThousandths(material.stock) + toThousandths(delivery.qty);
  const advice = overlapThousandths < toThousandths(delivery.qty) ? ' If so, log the rest as used afterwards.' : '';
  return askOpeningQuestion(delivery, {
    title: 'Delivered before your opening stock',
    question: `Did that include what was left of this delivery?${advice}`,
    material,
    opening: openings.at(-1),
    answers: [
      { key: false, label: 'No, add it', stockThousandths },
      { key: true, label: 'Yes', stockThousandths: stockThousandths - overlapThousandths },
    ],
  });
}
