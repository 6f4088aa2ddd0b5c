// Validation of materials, stock moves and deliveries. Quantities are decimals here.
import { z } from 'zod';
import { MAX_QUANTITY } from '../../../constants/limits';
import {
  attachmentsSchema,
  buildMoneySchema,
  buildNameSchema,
  buildNumberSchema,
  buildOptionSchema,
  dateSchema,
  idSchema,
  noteSchema,
} from '../../../utils/validation';
import { categorySchema, expenseSchema } from '../../expenses/services/expenseSchema';
import { purchaseSchema } from '../../payments/services/creditService';
import { DELIVERY_PAYMENTS, MOVE_KINDS } from '../constants';

const MATERIAL_REQUIRED_MESSAGE = 'Choose a material';

export const quantitySchema = buildNumberSchema({ max: MAX_QUANTITY });
export const stockLevelSchema = buildNumberSchema({ max: MAX_QUANTITY, isZeroAllowed: true });

const MATERIAL_SHAPE = {
  name: buildNameSchema('Enter the material’s name'),
  unit: buildNameSchema('Choose a unit'),
  category: categorySchema.nullable(),
  reorderLevel: stockLevelSchema.nullable(),
};

// stock and date describe the opening stock of a new material.
export const materialSchema = z.object({
  houseId: idSchema,
  ...MATERIAL_SHAPE,
  stock: stockLevelSchema.nullish(),
  date: dateSchema.optional(),
});

// qty is unsigned. For a Count it is the quantity on site.
export const stockEntrySchema = z
  .object({
    materialId: z.string(MATERIAL_REQUIRED_MESSAGE),
    kind: z.literal(Object.keys(MOVE_KINDS)),
    qty: stockLevelSchema,
    date: dateSchema,
    note: noteSchema,
  })
  .refine(({ kind, qty }) => kind === 'Count' || qty !== 0, { path: ['qty'], error: 'Enter a number above zero' });

const rateSchema = z.object({ ratePaise: buildMoneySchema({ isZeroAllowed: true }).nullable() });

/** Adds the issues of the expense or purchase that delivery would write. */
function checkBill(delivery, context) {
  if (delivery.payment === 'None' || delivery.isBillLocked) return;
  const schemas = [
    rateSchema,
    z.object({ amountPaise: buildMoneySchema() }),
    delivery.payment === 'Later' ? purchaseSchema : expenseSchema,
  ];
  for (const { path, message } of schemas.flatMap((schema) => schema.safeParse(delivery).error?.issues ?? [])) {
    context.addIssue({ code: 'custom', path, message });
  }
}

// A delivery also has the fields of its bill. newMaterial replaces materialId for a material that it introduces.
export const deliverySchema = z
  .looseObject({
    houseId: idSchema,
    materialId: idSchema.nullable(),
    newMaterial: z.object(MATERIAL_SHAPE).nullable(),
    qty: quantitySchema,
    date: dateSchema,
    contactId: idSchema.nullable(),
    payment: buildOptionSchema(DELIVERY_PAYMENTS, 'Choose how it is paid'),
    note: noteSchema,
    attachments: attachmentsSchema,
  })
  .refine(({ materialId, newMaterial }) => Boolean(materialId || newMaterial), {
    path: ['materialId'],
    error: MATERIAL_REQUIRED_MESSAGE,
    when: () => true,
  })
  .superRefine(checkBill, { when: () => true });
