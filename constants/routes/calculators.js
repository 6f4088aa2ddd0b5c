// Calculators and saved estimates. The comment after a name lists its params.

export const CALCULATOR_ROUTES = {
  calculatorsTab: 'CalculatorsTab',
  estimateList: 'EstimateList', // houseId
};
