// Validation and arithmetic of a Contract's form values.
import { z } from 'zod';
import { MAX_QUANTITY } from '../../../constants/limits';
import { formatRupees } from '../../../utils/money';
import { formatNumber, getFieldNumber } from '../../../utils/numbers';
import { calculatePricePaise } from '../../../utils/quantities';
import { buildMoneySchema, buildNumberSchema, dateSchema, idSchema, shortTextSchema } from '../../../utils/validation';
import { categorySchema, paymentModeSchema } from '../../expenses/services/expenseSchema';
import { MAX_INSTALLMENT_COUNT } from '../constants';

export const vendorIdSchema = z.string('Choose the vendor').min(1);

export const installmentSchema = z.object({
  id: idSchema.nullish(),
  label: shortTextSchema.optional(),
  amountPaise: buildMoneySchema(),
  dueDate: dateSchema.nullish(),
});

/** Returns quantity × ratePaise, or null unless both are numbers within their limits. */
export function multiplyRate({ quantity, ratePaise }) {
  if (typeof quantity !== 'number' || Math.abs(quantity) > MAX_QUANTITY || !Number.isSafeInteger(ratePaise))
    return null;
  return calculatePricePaise(quantity, ratePaise);
}

function checkRate(contract, context) {
  const addIssue = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (contract.quantity === null && contract.ratePaise === null) return;
  const productPaise = multiplyRate(contract);
  if (contract.quantity === null) addIssue('quantity', 'Enter the quantity');
  else if (contract.ratePaise === null) addIssue('ratePaise', 'Enter the rate');
  else if (productPaise !== null && productPaise !== contract.totalPaise) {
    addIssue('totalPaise', `Quantity × rate is ${formatRupees(productPaise)}. Change one of them or this total`);
  }
}

const CONTRACT_SHAPE = {
  houseId: idSchema,
  contactId: vendorIdSchema,
  title: shortTextSchema,
  category: categorySchema,
  date: dateSchema,
  totalPaise: buildMoneySchema(),
  quantity: buildNumberSchema({ max: MAX_QUANTITY }).nullable(),
  unit: shortTextSchema,
  ratePaise: buildMoneySchema().nullable(),
  installments: z
    .array(installmentSchema)
    .max(MAX_INSTALLMENT_COUNT, `A contract can have at most ${formatNumber(MAX_INSTALLMENT_COUNT)} installments`),
};

// The advance of a stored Contract is changed through its expense.
export const storedContractSchema = z.object(CONTRACT_SHAPE).superRefine(checkRate);

// advanceExpenseId names an expense that is the advance, so that none is created.
export const newContractSchema = z
  .object({
    ...CONTRACT_SHAPE,
    advancePaise: buildMoneySchema({ isZeroAllowed: true }).nullable(),
    advanceExpenseId: idSchema.nullish(),
    mode: paymentModeSchema,
  })
  .superRefine(checkRate)
  .refine((contract) => contract.advancePaise <= contract.totalPaise, {
    path: ['advancePaise'],
    error: 'The advance is more than the total. Lower the advance or raise the total',
  });

// While a form is being filled, an amount is null or text that does not parse.

/** Returns what the installments can divide: the total with its adjustments, less the advance. */
export function getSchedulablePaise({ totalPaise, advancePaise, adjustmentPaise = 0 }) {
  return Math.max(0, getFieldNumber(totalPaise) + adjustmentPaise - getFieldNumber(advancePaise));
}

/** Returns the amount that no installment covers, which is negative if they add up to too much. */
export function getUnscheduledPaise(contract) {
  return contract.installments.reduce(
    (rest, row) => rest - getFieldNumber(row.amountPaise),
    getSchedulablePaise(contract),
  );
}

/** Returns the amount by which the installments are too much, beyond contract.trimmedPaise, or 0. */
export function getOverflowPaise(contract) {
  return Math.max(0, -getUnscheduledPaise(contract) - (contract.trimmedPaise ?? 0));
}

export function describeOverflow(contract) {
  const limitText = contract.advancePaise > 0 ? 'what is left after the advance' : 'the total';
  return `The installments add up to ${formatRupees(getOverflowPaise(contract))} more than ${limitText}.`;
}
