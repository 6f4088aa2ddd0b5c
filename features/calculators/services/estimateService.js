// Saved estimates: named snapshots of a calculator's inputs and outputs. Stored outputs are never recalculated.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { PAGE_SIZE } from '../../../constants/limits';
import { buildPage, buildSearchCondition, joinConditions } from '../../../services/database/queries';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { findOption } from '../../../utils/collections';
import { AppError } from '../../../utils/errors';
import { buildSearchText } from '../../../utils/text';
import { buildNameSchema, buildOptionSchema, idSchema, parseFields } from '../../../utils/validation';
import { getHouse } from '../../houses/services/houseService';
import { UNIT_SYSTEMS } from '../constants';
import { CALCULATORS } from './definitions';
import { resolveInputs } from './formulas/formula';

export const estimateSchema = z.object({
  name: buildNameSchema('Give the estimate a name'),
  houseId: idSchema.nullable(),
  calculator: buildOptionSchema(CALCULATORS, 'Choose a calculator'),
  inputs: z.looseObject({}),
  units: z.looseObject({ system: buildOptionSchema(UNIT_SYSTEMS, 'Choose feet or metres').optional() }),
});

function parseEstimateRow(row) {
  return { ...row, inputs: JSON.parse(row.inputs), outputs: JSON.parse(row.outputs), units: JSON.parse(row.units) };
}

async function getEditableColumns(deps, { name, houseId, calculator }) {
  if (houseId !== null) await getHouse(deps, houseId);
  return { name, houseId, searchText: buildSearchText(name, findOption(CALCULATORS, calculator).label) };
}

/**
 * Calculates fields.inputs and stores them, with their defaults filled in, beside the outputs.
 * @throws {AppError} If the calculator refuses fields.inputs.
 */
export async function createEstimate(deps, fields) {
  const estimate = parseFields(estimateSchema, fields, { houseId: null, inputs: {}, units: {} });
  const { rules, calculate } = findOption(CALCULATORS, estimate.calculator);
  const { errors, ...outputs } = calculate(estimate.inputs);
  if (errors.length > 0) {
    throw new AppError(`inputs.${errors[0].field} is invalid (${errors[0].code}) for ${estimate.calculator}`, {
      userMessage: 'Correct the figures in the calculator first.',
    });
  }
  return runTransaction(deps, async (deps) => {
    const row = await insertRecord(deps, 'calcSnapshots', {
      ...(await getEditableColumns(deps, estimate)),
      calculator: estimate.calculator,
      inputs: JSON.stringify(resolveInputs(rules, estimate.inputs).inputs),
      outputs: JSON.stringify(outputs),
      units: JSON.stringify(estimate.units),
      createdAt: deps.clock.getCurrentTime().toISOString(),
    });
    return parseEstimateRow(row);
  });
}

export async function getEstimate(deps, id) {
  return parseEstimateRow(await getRecord(deps, 'calcSnapshots', id));
}

/** Renames the estimate or moves it to another house. */
export function updateEstimate(deps, id, { name, houseId }) {
  return runTransaction(deps, async (deps) => {
    const estimate = parseFields(estimateSchema, { name, houseId }, await getEstimate(deps, id));
    return parseEstimateRow(await updateRecord(deps, 'calcSnapshots', id, await getEditableColumns(deps, estimate)));
  });
}

export function deleteEstimate(deps, id) {
  return runTransaction(deps, (deps) => deleteRecord(deps, 'calcSnapshots', id));
}

/** Resolves to a page of estimates with houseName, newest first. Without houseId it lists those of all houses and none. */
export async function listEstimates(deps, { houseId, query, cursor, limit = PAGE_SIZE } = {}) {
  const rows = await deps.database.getAll(sql`
    SELECT *, (SELECT name FROM houses WHERE houses.id = houseId) AS houseName FROM calcSnapshots
    WHERE ${joinConditions([houseId && sql`houseId = ${houseId}`, query && buildSearchCondition(query), cursor && sql`id < ${cursor}`])}
    ORDER BY id DESC LIMIT ${limit}`);
  return buildPage(rows.map(parseEstimateRow), limit, (row) => row.id);
}
