// The registry of calculators. docs/calculators.md describes the properties of a definition.
import { BRICKS_CALCULATOR } from './bricks';
import { BUDGET_PLAN_CALCULATOR } from './budgetPlan';
import { COMPOUND_WALL_CALCULATOR } from './compoundWall';
import { CONCRETE_CALCULATOR } from './concrete';
import { CONSTRUCTION_COST_CALCULATOR } from './constructionCost';
import { EMI_CALCULATOR } from './emi';
import { FLOORING_CALCULATOR } from './flooring';
import { INTEREST_CALCULATOR } from './interest';
import { LOAN_ELIGIBILITY_CALCULATOR } from './loanEligibility';
import { PAINT_CALCULATOR } from './paint';
import { PARKING_CALCULATOR } from './parking';
import { STAIRCASE_CALCULATOR } from './staircase';
import { STEEL_CALCULATOR } from './steel';
import { TILES_CALCULATOR } from './tiles';
import { WATER_TANK_CALCULATOR } from './waterTank';

export const CALCULATOR_GROUPS = [
  {
    title: 'Cost and loan',
    calculators: [
      CONSTRUCTION_COST_CALCULATOR,
      BUDGET_PLAN_CALCULATOR,
      EMI_CALCULATOR,
      LOAN_ELIGIBILITY_CALCULATOR,
      INTEREST_CALCULATOR,
    ],
  },
  {
    title: 'Materials',
    calculators: [
      CONCRETE_CALCULATOR,
      BRICKS_CALCULATOR,
      STEEL_CALCULATOR,
      TILES_CALCULATOR,
      FLOORING_CALCULATOR,
      PAINT_CALCULATOR,
    ],
  },
  {
    title: 'Around the house',
    calculators: [WATER_TANK_CALCULATOR, COMPOUND_WALL_CALCULATOR, PARKING_CALCULATOR, STAIRCASE_CALCULATOR],
  },
];

export const CALCULATORS = CALCULATOR_GROUPS.flatMap((group) => group.calculators);
