// Calculators and saved estimates.

export const CALCULATOR_SCHEMA = '';
