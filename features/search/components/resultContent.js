// What a search result shows, for each record type but Document.
import { StyleSheet } from 'react-native';
import MediaImage from '../../../components/media/MediaImage';
import { COLORS, RADIUS, SIZES } from '../../../constants/theme';
import { findOption } from '../../../utils/collections';
import { formatDate, formatPeriod } from '../../../utils/dates';
import { fromThousandths } from '../../../utils/quantities';
import ApplianceRow from '../../appliances/components/ApplianceRow';
import { FUND_SOURCES } from '../../budget/constants';
import EstimateRow from '../../calculators/components/EstimateRow';
import { CALCULATORS } from '../../calculators/services/definitions';
import { toContactOption } from '../../contacts/services/contactOptions';
import { EXPENSE_CATEGORIES } from '../../expenses/constants';
import { describeAmc } from '../../maintenance/services/amcService';
import { describeSubject, getCategory } from '../../maintenance/services/subjects';
import { formatStockChange, formatStockQuantity } from '../../materials/services/materialText';
import { VEHICLE_TYPES } from '../../parking/constants';
import { describeCategories } from '../../payments/services/paymentText';
import { getStageLabel } from '../../photos/services/photoText';
import { describeBill as describeUtilityBill, toConnectionOption } from '../../utilityBills/services/connectionService';
import WarrantyRow from '../../warranties/components/WarrantyRow';

function describeBill({ date, amountPaise, vendorName, note }, categoryKeys) {
  const { icon } = findOption(EXPENSE_CATEGORIES, categoryKeys[0]);
  return { icon, title: describeCategories(categoryKeys), date, amountPaise, texts: [vendorName, note] };
}

/** The amount of a row of listExpenses is the sum of the parts that match. */
function describeSplit({ partCount, categories }) {
  if (partCount === 1) return '';
  return categories.length < partCount ? 'Part of a split bill' : 'Split bill';
}

function describeContact(contact) {
  const { icon, label, detail } = toContactOption(contact);
  return { icon, title: label, caption: detail, texts: [contact.phone], hiddenTexts: [contact.note] };
}

function describeService(row, vendorName) {
  const { icon, label } = getCategory(row.category);
  return { icon, texts: [vendorName, row.note], hiddenTexts: describeSubject(row) === label ? [] : [label] };
}

const formatConsumerNumber = ({ consumerNumber }) => consumerNumber && `Consumer number ${consumerNumber}`;

const CONTENT_BUILDERS = {
  Contact: describeContact,
  Material: ({ name, stock, unit }) => ({ icon: 'cube-outline', title: name, value: formatStockQuantity(stock, unit) }),
  Appliance: (appliance) => ({
    RowComponent: ApplianceRow,
    appliance,
    title: appliance.name,
    code: appliance.serial,
    texts: [appliance.brand, appliance.model, appliance.serial && `Serial ${appliance.serial}`],
    hiddenTexts: [appliance.note],
  }),
  Expense: (bill) => ({ ...describeBill(bill, bill.categories), caption: describeSplit(bill) }),
  Contract: ({ title, date, amountPaise, vendorName, category, notes }) => ({
    icon: 'reader-outline',
    title,
    date,
    amountPaise,
    texts: [vendorName, describeCategories([category])],
    hiddenTexts: notes,
  }),
  Purchase: (purchase) =>
    describeBill(
      purchase,
      purchase.parts.map((part) => part.category),
    ),
  FundReceipt: ({ source, date, amountPaise, note }) => {
    const { icon, label } = findOption(FUND_SOURCES, source);
    return { icon, title: label, date, amountPaise, texts: [note] };
  },
  DiaryEntry: ({ date, workDone, issues, visitors }) => ({
    icon: 'book-outline',
    title: formatDate(date),
    texts: [workDone, issues, visitors],
  }),
  Photo: (photo) => ({
    leading: <MediaImage path={photo.thumbnailPath} style={styles.thumbnail} />,
    title: photo.room || `${getStageLabel(photo)} photo`,
    date: photo.date,
    texts: [photo.caption],
  }),
  StockMove: ({ materialName, date, quantityThousandths, unit, note }) => ({
    icon: 'swap-vertical-outline',
    title: materialName,
    date,
    value: formatStockChange(fromThousandths(quantityThousandths), unit),
    texts: [note],
  }),
  Warranty: (warranty) => ({
    RowComponent: WarrantyRow,
    warranty,
    icon: 'shield-checkmark-outline',
    title: warranty.item,
    texts: [warranty.note],
  }),
  MaintenanceEntry: (entry) => ({
    ...describeService(entry, entry.vendorName),
    title: describeSubject(entry),
    date: entry.date,
    amountPaise: entry.costPaise,
  }),
  Amc: (amc) => ({
    ...describeService(amc, amc.provider),
    title: describeAmc(amc),
    caption: formatPeriod(amc.start, amc.end),
    amountPaise: amc.amountPaise,
  }),
  UtilityConnection: (connection) => {
    const { icon, label } = toConnectionOption(connection);
    return { icon, title: label, code: connection.consumerNumber, texts: [formatConsumerNumber(connection)] };
  },
  UtilityBill: (bill) => ({
    ...describeUtilityBill(bill),
    caption: formatPeriod(bill.periodStart, bill.periodEnd),
    amountPaise: bill.amountPaise,
    code: bill.consumerNumber,
    texts: [bill.note],
    hiddenTexts: [bill.consumerNumber],
  }),
  ParkingSlot: ({ label, vehicleType, vehicleNo }) => {
    const { icon, label: typeLabel } = findOption(VEHICLE_TYPES, vehicleType);
    return { icon, title: label, code: vehicleNo, texts: [typeLabel, vehicleNo] };
  },
  Estimate: (estimate) => ({
    RowComponent: EstimateRow,
    estimate,
    title: estimate.name,
    caption: findOption(CALCULATORS, estimate.calculator).label,
  }),
};

/**
 * Returns `{ title, caption, date, amountPaise, texts, hiddenTexts, RowComponent }` and further props of RowComponent.
 * Only title is always set. An entry of hiddenTexts is shown only if it has a match. A further member, code, is
 * a number within the texts that matches with any separators.
 */
export function getResultContent(row) {
  return CONTENT_BUILDERS[row.recordType](row);
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZES.row, height: SIZES.row, borderRadius: RADIUS.control, backgroundColor: COLORS.border },
});
