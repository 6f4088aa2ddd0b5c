// A calculator's result as a text file for the share sheet.
import { createExportUri } from '../../../services/exportFiles';
import { buildFileName } from '../../../utils/paths';
import { describeInputs, describeResult } from './calculatorValues';
import { formatFigure, formatStep } from './definitions/figures';

// Without it, some text viewers do not read ₹ and m³ as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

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

export async function shareEstimate(deps, calculator, estimate) {
  const uri = createExportUri(deps, buildFileName(estimate.name, 'txt'));
  await deps.files.writeBytes(
    uri,
    new TextEncoder().encode(BYTE_ORDER_MARK + formatEstimateText(calculator, estimate)),
  );
  await deps.sharing.shareFile(uri, { mimeType: 'text/plain' });
}
