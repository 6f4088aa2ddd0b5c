// Calculators and saved estimates. The comment after a name lists its params.

export const CALCULATOR_ROUTES = {
  calculatorsTab: 'CalculatorsTab',
  calculator: 'Calculator', // calculator, houseId?, inputs?, units?
  estimateList: 'EstimateList', // houseId?
  estimate: 'Estimate', // estimateId
  estimateForm: 'EstimateForm', // estimateId to edit, or initialValues
};
