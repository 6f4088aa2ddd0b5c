// Validation of a house.
import { z } from 'zod';
import { MAX_AREA_SQFT } from '../../../constants/limits';
import { buildDateOrderCheck } from '../../../utils/dateOrder';
import {
  buildMoneySchema,
  buildNameSchema,
  buildNumberSchema,
  buildOptionSchema,
  dateSchema,
  shortTextSchema,
} from '../../../utils/validation';
import { HOUSE_STATUSES, PLOT_AREA_UNITS } from '../constants';

const areaSchema = buildNumberSchema({ max: MAX_AREA_SQFT, isZeroAllowed: true }).nullable();
const checkHandoverDate = buildDateOrderCheck('startDate', 'handoverDate', 'Handover cannot be before the start date');

export const houseSchema = z
  .object({
    name: buildNameSchema('Give the house a name'),
    city: shortTextSchema,
    plotAreaSqft: areaSchema,
    plotAreaUnit: buildOptionSchema(PLOT_AREA_UNITS, 'Choose a unit'),
    builtUpSqft: areaSchema,
    budgetPaise: buildMoneySchema({ isZeroAllowed: true }).nullable(),
    startDate: dateSchema.nullable(),
    status: buildOptionSchema(HOUSE_STATUSES, 'Choose a status'),
    handoverDate: dateSchema.nullable(),
  })
  .superRefine((house, context) => {
    if (house.status === 'Completed') checkHandoverDate(house, context);
  });

export const handoverSchema = z
  .object({ startDate: dateSchema.nullable(), handoverDate: dateSchema })
  .superRefine(checkHandoverDate);
