import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../tests/support/properties';
import { calculateGst, toGstFormValues } from './gst';

const billArbitrary = fc.record({
  amountPaise: fc.integer({ min: 1, max: 2 ** 31 - 1 }),
  gstRate: fc.constantFrom(0, 5, 12, 18, 28),
  isGstExtra: fc.boolean(),
});

it('gives one result for ₹1,18,000 included and ₹1,00,000 extra', () => {
  const expectedResult = { totalPaise: 11800000, gstPaise: 1800000, preTaxPaise: 10000000 };
  expect(calculateGst({ amountPaise: 11800000, gstRate: 18 })).toEqual(expectedResult);
  expect(calculateGst({ amountPaise: 10000000, gstRate: 18, isGstExtra: true })).toEqual(expectedResult);
});

it('rounds half a paisa away from zero', () => {
  expect([10, -10].map((amountPaise) => calculateGst({ amountPaise, gstRate: 5, isGstExtra: true }).gstPaise)).toEqual([
    1, -1,
  ]);
});

it('stays within one paisa of the rate applied to the price before tax, and mirrors for a refund', () => {
  const checkBill = (bill) => {
    const { gstPaise, preTaxPaise } = calculateGst(bill);
    expect(Math.abs(gstPaise - (preTaxPaise * bill.gstRate) / 100)).toBeLessThan(1);
    expect(calculateGst({ ...bill, amountPaise: -bill.amountPaise }).gstPaise + gstPaise).toBe(0);
  };
  fc.assert(fc.property(billArbitrary, checkBill), PROPERTY_OPTIONS);
});

it('recovers the typed amount from a stored row', () => {
  const checkBill = (bill) => {
    const { totalPaise, gstPaise } = calculateGst(bill);
    expect(toGstFormValues({ ...bill, amountPaise: totalPaise, gstPaise })).toEqual({
      amountPaise: bill.amountPaise,
      gstRate: bill.gstRate,
      gstPaise: null,
    });
  };
  fc.assert(fc.property(billArbitrary, checkBill), PROPERTY_OPTIONS);
});
