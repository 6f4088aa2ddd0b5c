// Builds the content of a report, which the CSV writer and the PDF template both render.
//
// A definition takes deps and a scope, and resolves to:
// - columns and rows;
// - figures, a list of `{ label, asOfText, value }`, and notes, a list of sentences, which only the PDF shows;
// - emptyText, the start of the sentence that says that the scope has no records;
// - optionally title, subject, chart, isLandscape, isEmpty, emptyAdvice, and totals that are not the sum of their column.
// Falsy entries of columns, figures and notes are skipped.
import { readSnapshot } from '../../../services/database/transactions';
import { findOption } from '../../../utils/collections';
import { ALL_DATES, formatDateBounds } from '../../../utils/dateRanges';
import { AppError } from '../../../utils/errors';
import { REPORTS } from '../constants';
import { sumColumns } from './columns';
import { buildBudgetReport } from './definitions/budgetReport';
import { buildExpenseReport } from './definitions/expenseReport';
import { buildMaintenanceReport } from './definitions/maintenanceReport';
import { buildMaterialReport } from './definitions/materialReport';
import { buildPaymentReport } from './definitions/paymentReport';
import { buildStatementReport } from './definitions/statementReport';
import { buildTimelineReport } from './definitions/timelineReport';
import { buildVendorReport } from './definitions/vendorReport';
import { getReportScope } from './reportScope';

const DEFINITIONS = {
  BudgetSummary: buildBudgetReport,
  Expenses: buildExpenseReport,
  Vendors: (deps, scope) => (scope.contactId ? buildStatementReport : buildVendorReport)(deps, scope),
  Payments: buildPaymentReport,
  Materials: buildMaterialReport,
  Maintenance: buildMaintenanceReport,
  ConstructionTimeline: buildTimelineReport,
};

export class EmptyReportError extends AppError {
  constructor(reportKey, scope, { emptyText, emptyAdvice }) {
    const rangeText = scope.hasRange ? `from ${formatDateBounds(scope)}` : 'yet';
    const advice =
      emptyAdvice ?? (scope.hasRange ? 'Choose other dates.' : 'Add some first, or choose another report.');
    super(`Report ${reportKey} of house ${scope.houseId} has no records from ${scope.startDate} to ${scope.endDate}`, {
      userMessage: `${emptyText} ${rangeText}. ${advice}`,
    });
    this.name = 'EmptyReportError';
  }
}

/**
 * Resolves to the result of the report's definition, with scope, title and totals.
 * @param request.report A key of REPORTS. With request.contactId, Vendors is the statement of that vendor.
 * @throws {EmptyReportError} If request.dateRange has no records.
 */
export function buildReport(deps, { houseId, report: reportKey, contactId, dateRange = ALL_DATES }) {
  return readSnapshot(deps, async (deps) => {
    const scope = await getReportScope(deps, { houseId, contactId, dateRange });
    const content = await DEFINITIONS[reportKey](deps, scope);
    if (content.isEmpty || content.rows.length === 0) throw new EmptyReportError(reportKey, scope, content);

    const columns = content.columns.filter(Boolean);
    return {
      title: findOption(REPORTS, reportKey).label,
      ...content,
      scope,
      columns,
      totals: { ...sumColumns(columns, content.rows), ...content.totals },
      figures: content.figures.filter(Boolean),
      notes: content.notes.filter(Boolean),
    };
  });
}
