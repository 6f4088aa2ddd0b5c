// A calculator's result as a message for the share sheet.
import { describeInputs, describeResult } from './calculatorValues';
import { formatFigure, formatStep } from './definitions/figures';

/** @param estimate `{ name, inputs, outputs, units }`. */
export function formatEstimateText(calculator, estimate) {
  const { headline, figures, details, steps, warnings, note, advice } = describeResult(calculator, estimate);
  const sections = [
    [estimate.name],
    [headline, ...figures].map(formatFigure),
    details ? [details.title, ...details.figures.map(formatFigure)] : [],
    ['Based on', ...describeInputs(calculator, estimate).map(formatFigure)],
    ['How this is worked out', ...steps.map(formatStep)],
    [...warnings.map((warning) => warning.message), note, advice].filter(Boolean),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => `${lines.join('\n')}\n`)
    .join('\n');
}

export function shareEstimate(deps, calculator, estimate) {
  return deps.sharing.shareText(formatEstimateText(calculator, estimate));
}
