// An item of listComingUp, drawn by the row of its kind.
import UpcomingRow from '../../features/houses/components/UpcomingRow';
import AmcEndRow from '../../features/maintenance/components/AmcEndRow';
import NextServiceRow from '../../features/maintenance/components/NextServiceRow';
import ConstructionDueRow from '../../features/payments/components/ConstructionDueRow';
import ExpectedBillRow from '../../features/utilityBills/components/ExpectedBillRow';
import UnpaidBillRow from '../../features/utilityBills/components/UnpaidBillRow';

function WarrantyEndRow({ item }) {
  return <UpcomingRow item={item} dateLabel="Ends" />;
}

const ROWS_BY_KIND = {
  Installment: ConstructionDueRow,
  Balance: ConstructionDueRow,
  Bill: UnpaidBillRow,
  ExpectedBill: ExpectedBillRow,
  Service: NextServiceRow,
  Amc: AmcEndRow,
  Warranty: WarrantyEndRow,
};

export default function ComingUpRow({ item }) {
  const ItemRow = ROWS_BY_KIND[item.kind];
  return <ItemRow item={item} />;
}
