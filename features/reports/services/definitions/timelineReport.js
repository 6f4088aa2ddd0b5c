// One row for each day that has a diary entry, a payment or a photo.
import sql from 'sql-template-tag';
import { groupBy, sortByKey, sumBy } from '../../../../utils/collections';
import { formatRupees } from '../../../../utils/money';
import { formatNumber } from '../../../../utils/numbers';
import { WEATHER_OPTIONS } from '../../../diary/constants';
import { listDiaryDays } from '../../../diary/services/diaryQueries';
import { EXPENSE_CATEGORIES } from '../../../expenses/constants';
import { listPhotoDays } from '../../../photos/services/photoSummaries';
import { MAX_PDF_PHOTO_COUNT } from '../../constants';
import {
  buildDateColumn,
  buildLabelColumn,
  buildMoneyColumn,
  buildNumberColumn,
  buildTextColumn,
  indexLabels,
} from '../columns';
import { buildExpenseCondition } from '../reportScope';

const CATEGORY_LABELS = indexLabels(EXPENSE_CATEGORIES);
const WEATHER_LABELS = indexLabels(WEATHER_OPTIONS);

const COLUMNS = [
  buildDateColumn('date', 'Date'),
  buildTextColumn('diaryText', 'Site diary'),
  buildLabelColumn('weather', 'Weather'),
  buildNumberColumn('workers', 'Workers', { isSummed: true }),
  buildNumberColumn('photoCount', 'Photos', { isSummed: true }),
  buildTextColumn('paymentText', 'Paid for'),
  buildMoneyColumn('paidPaise', 'Paid'),
];

function toDiaryCells({ date, weather, workers, workDone, visitors, issues }) {
  const lines = [workDone, visitors && `Visitors: ${visitors}`, issues && `Issues: ${issues}`];
  return { date, diaryText: lines.filter(Boolean).join('\n'), weather: WEATHER_LABELS[weather], workers };
}

function describePayments(totals) {
  if (totals.length === 1) return totals[0].label;
  return totals.map(({ label, paidPaise }) => `${label} ${formatRupees(paidPaise)}`).join('\n');
}

async function listPaymentDays(deps, scope) {
  const tuples = await deps.database.getJson(sql`
    SELECT json_group_array(json_array(date, category, paidPaise)) FROM (
      SELECT date, category, sum(amountPaise) AS paidPaise FROM expenses
      WHERE ${buildExpenseCondition(scope)} GROUP BY date, category)`);
  const totals = tuples.map(([date, category, paidPaise]) => ({ date, label: CATEGORY_LABELS[category], paidPaise }));
  return [...groupBy(totals, (total) => total.date)].map(([date, dayTotals]) => ({
    date,
    paymentText: describePayments(dayTotals),
    paidPaise: sumBy(dayTotals, 'paidPaise'),
  }));
}

export async function buildTimelineReport(deps, { houseId, startDate, endDate }) {
  const filter = { houseId, startDate, endDate };
  const diaryDays = (await listDiaryDays(deps, filter)).map(toDiaryCells);
  const paymentDays = await listPaymentDays(deps, filter);
  const photoDays = await listPhotoDays(deps, { ...filter, maxPhotoCount: MAX_PDF_PHOTO_COUNT });
  const cellsByDate = groupBy([...diaryDays, ...paymentDays, ...photoDays], (day) => day.date);
  const days = [...cellsByDate.values()].map((cells) => Object.assign({}, ...cells));

  return {
    columns: COLUMNS,
    rows: sortByKey(days, (day) => day.date),
    figures: [
      { label: 'Paid', value: formatRupees(sumBy(paymentDays, 'paidPaise')) },
      { label: 'Diary days', value: formatNumber(diaryDays.length) },
      { label: 'Worker days', value: formatNumber(sumBy(diaryDays, 'workers')) },
      { label: 'Photos', value: formatNumber(sumBy(photoDays, 'photoCount')) },
    ],
    notes: [
      photoDays.some((day) => day.photos.length < day.photoCount) &&
        'Every photo is counted, and a selection is shown.',
    ],
    emptyText: 'No diary entries, payments or photos',
  };
}
