// Validation of a bill: one expense, or several parts that are entered as one.
import { z } from 'zod';
import { MAX_AMOUNT_PAISE } from '../../../constants/limits';
import { sumBy } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import {
  attachmentsSchema,
  buildMoneySchema,
  buildNumberSchema,
  buildOptionSchema,
  dateSchema,
  idSchema,
  noteSchema,
} from '../../../utils/validation';
import { EXPENSE_CATEGORIES, PAYMENT_MODES } from '../constants';
import { calculateGst } from './gst';

const CATEGORY_REQUIRED_MESSAGE = 'Choose a category';

export const categorySchema = buildOptionSchema(EXPENSE_CATEGORIES, CATEGORY_REQUIRED_MESSAGE);
export const paymentModeSchema = buildOptionSchema(PAYMENT_MODES, 'Choose how it was paid');

const GST_SHAPE = {
  gstRate: buildNumberSchema({ max: 100, isZeroAllowed: true, decimalCount: 2 }),
  gstPaise: buildMoneySchema({ isZeroAllowed: true, isNegativeAllowed: true }).nullable(),
};

/** Adds an issue to context if the GST of bill exceeds its amount, or takes its total over the limit. */
function checkGst(bill, context, parentPath = []) {
  const addIssue = (field, message) => context.addIssue({ code: 'custom', path: [...parentPath, field], message });
  const { totalPaise, gstPaise } = calculateGst(bill);
  if (Math.abs(gstPaise) > Math.abs(bill.amountPaise)) addIssue('gstPaise', 'GST cannot be more than the amount');
  if (Math.abs(totalPaise) > MAX_AMOUNT_PAISE)
    addIssue('amountPaise', 'With GST, one amount can be at most ₹100 crore');
}

function checkParts({ parts, amountPaise, isGstExtra }, context) {
  parts.forEach((part, index) => checkGst({ ...part, isGstExtra }, context, ['parts', index]));
  const partsPaise = sumBy(parts, 'amountPaise');
  if (partsPaise !== Math.abs(amountPaise)) {
    const message = `The parts add up to ${formatRupees(partsPaise)}. Change a part or this amount`;
    context.addIssue({ code: 'custom', path: ['amountPaise'], message });
  }
}

/**
 * Returns the schema of a bill with the further fields of shape. amountPaise is the typed amount: the bill's total, or
 * its price before tax if isGstExtra. A bill with parts takes category and GST from each part.
 */
export function buildBillSchema(shape) {
  return z
    .object({
      houseId: idSchema,
      amountPaise: buildMoneySchema({ isNegativeAllowed: true }),
      category: categorySchema.nullable(),
      date: dateSchema,
      contactId: idSchema.nullable(),
      ...GST_SHAPE,
      isGstExtra: z.boolean(),
      note: noteSchema,
      parts: z.array(z.object({ category: categorySchema, amountPaise: buildMoneySchema(), ...GST_SHAPE })),
      attachments: attachmentsSchema,
      ...shape,
    })
    .refine((bill) => bill.category !== null || bill.parts?.length > 0, {
      path: ['category'],
      error: CATEGORY_REQUIRED_MESSAGE,
      when: () => true,
    })
    .superRefine((bill, context) => (bill.parts.length > 0 ? checkParts(bill, context) : checkGst(bill, context)));
}

export const EXPENSE_SHAPE = {
  mode: paymentModeSchema,
  isRefund: z.boolean(),
  scheduleId: idSchema.nullish(),
  installmentId: idSchema.nullish(),
  isAdvance: z.boolean().optional(),
  isLinkable: z.boolean().optional(),
};

export const expenseSchema = buildBillSchema(EXPENSE_SHAPE);
