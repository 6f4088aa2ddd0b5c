// Records of a completed house.
import { defineAttachmentOwner, defineDateColumn } from './fragments';

const NULLABLE = { isNullable: true };

export const HOME_SCHEMA = `
CREATE TABLE appliances (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  brand TEXT NOT NULL,
  model TEXT NOT NULL,
  serial TEXT NOT NULL,
  ${defineDateColumn('purchaseDate', NULLABLE)},
  pricePaise INTEGER NOT NULL CHECK (pricePaise >= 0),
  searchText TEXT NOT NULL,
  note TEXT NOT NULL
) STRICT;
CREATE INDEX appliances_houseId ON appliances (houseId);
${defineAttachmentOwner('applianceId', 'appliances')}

-- The main warranty of an appliance takes its name and start from the appliance.
CREATE TABLE warranties (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  applianceId TEXT REFERENCES appliances (id) ON DELETE CASCADE,
  isMain INTEGER NOT NULL DEFAULT 0 CHECK (isMain IN (0, 1)),
  item TEXT NOT NULL,
  ${defineDateColumn('start', NULLABLE)},
  ${defineDateColumn('"end"')},
  searchText TEXT NOT NULL,
  note TEXT NOT NULL,
  CHECK ("end" >= start),
  CHECK (iif(isMain, applianceId IS NOT NULL AND item = '' AND start IS NULL, item <> ''))
) STRICT;
CREATE INDEX warranties_end ON warranties (houseId, "end");
CREATE INDEX warranties_applianceId ON warranties (applianceId) WHERE applianceId IS NOT NULL;
CREATE UNIQUE INDEX warranties_main ON warranties (applianceId) WHERE isMain;
${defineAttachmentOwner('warrantyId', 'warranties')}

-- successorId is the later entry that was this entry's next service. isDismissed closes that service without one.
CREATE TABLE maintenanceEntries (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  category TEXT NOT NULL,
  ${defineDateColumn('date')},
  costPaise INTEGER NOT NULL CHECK (costPaise >= 0),
  contactId TEXT REFERENCES contacts (id),
  applianceId TEXT REFERENCES appliances (id) ON DELETE SET NULL,
  deletedApplianceName TEXT,
  ${defineDateColumn('nextServiceDate', NULLABLE)},
  successorId TEXT REFERENCES maintenanceEntries (id) ON DELETE SET NULL CHECK (successorId <> id),
  isDismissed INTEGER NOT NULL DEFAULT 0 CHECK (isDismissed IN (0, 1)),
  searchText TEXT NOT NULL,
  note TEXT NOT NULL,
  CHECK (nextServiceDate >= date)
) STRICT;
CREATE INDEX maintenanceEntries_date ON maintenanceEntries (houseId, date, id, costPaise);
CREATE INDEX maintenanceEntries_open ON maintenanceEntries (houseId, nextServiceDate)
  WHERE nextServiceDate IS NOT NULL AND successorId IS NULL AND NOT isDismissed;
CREATE INDEX maintenanceEntries_contactId ON maintenanceEntries (contactId) WHERE contactId IS NOT NULL;
CREATE INDEX maintenanceEntries_applianceId ON maintenanceEntries (applianceId, date, id) WHERE applianceId IS NOT NULL;
CREATE INDEX maintenanceEntries_successorId ON maintenanceEntries (successorId) WHERE successorId IS NOT NULL;
${defineAttachmentOwner('maintenanceEntryId', 'maintenanceEntries')}

-- successorId is the renewal. isDismissed means that the contract will not be renewed.
CREATE TABLE amcs (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  category TEXT NOT NULL,
  applianceId TEXT REFERENCES appliances (id) ON DELETE SET NULL,
  deletedApplianceName TEXT,
  provider TEXT NOT NULL CHECK (provider <> ''),
  ${defineDateColumn('start')},
  ${defineDateColumn('"end"')},
  amountPaise INTEGER NOT NULL CHECK (amountPaise >= 0),
  successorId TEXT REFERENCES amcs (id) ON DELETE SET NULL CHECK (successorId <> id),
  isDismissed INTEGER NOT NULL DEFAULT 0 CHECK (isDismissed IN (0, 1)),
  searchText TEXT NOT NULL,
  note TEXT NOT NULL,
  CHECK ("end" >= start)
) STRICT;
CREATE INDEX amcs_end ON amcs (houseId, "end");
CREATE INDEX amcs_applianceId ON amcs (applianceId, "end") WHERE applianceId IS NOT NULL;
CREATE INDEX amcs_successorId ON amcs (successorId) WHERE successorId IS NOT NULL;
${defineAttachmentOwner('amcId', 'amcs')}

-- The history of a deleted appliance keeps its name and has no further due dates.
CREATE TRIGGER appliances_keepHistory BEFORE DELETE ON appliances BEGIN
  UPDATE maintenanceEntries SET deletedApplianceName = old.name, isDismissed = 1 WHERE applianceId = old.id;
  UPDATE amcs SET deletedApplianceName = old.name, isDismissed = 1 WHERE applianceId = old.id;
END;

CREATE TABLE utilityConnections (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('Electricity', 'Water', 'Gas', 'PropertyTax', 'Society')),
  label TEXT NOT NULL,
  consumerNumber TEXT NOT NULL,
  repeatMonthCount INTEGER CHECK (repeatMonthCount IN (1, 2, 3, 6, 12)),
  ${defineDateColumn('firstDueDate', NULLABLE)},
  CHECK ((repeatMonthCount IS NULL) = (firstDueDate IS NULL))
) STRICT;
CREATE INDEX utilityConnections_houseId ON utilityConnections (houseId);

CREATE TABLE skippedBills (
  connectionId TEXT NOT NULL REFERENCES utilityConnections (id) ON DELETE CASCADE,
  ${defineDateColumn('expectedDate')},
  PRIMARY KEY (connectionId, expectedDate)
) STRICT;

-- expectedDate is set on a bill that was entered for an expected bill of its connection.
CREATE TABLE utilityBills (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  connectionId TEXT REFERENCES utilityConnections (id) ON DELETE SET NULL,
  type TEXT NOT NULL CHECK (type IN ('Electricity', 'Water', 'Gas', 'PropertyTax', 'Society')),
  ${defineDateColumn('periodStart')},
  ${defineDateColumn('periodEnd')},
  amountPaise INTEGER NOT NULL CHECK (amountPaise >= 0),
  unitsThousandths INTEGER CHECK (unitsThousandths >= 0),
  ${defineDateColumn('dueDate')},
  ${defineDateColumn('paidDate', NULLABLE)},
  ${defineDateColumn('expectedDate', NULLABLE)},
  note TEXT NOT NULL,
  CHECK (periodEnd >= periodStart)
) STRICT;
CREATE INDEX utilityBills_listOrder ON utilityBills (houseId, (paidDate IS NULL AND amountPaise > 0), dueDate, id);
CREATE INDEX utilityBills_paidDate ON utilityBills (houseId, paidDate, dueDate, amountPaise);
CREATE INDEX utilityBills_month ON utilityBills (houseId, substr(periodEnd, 1, 7), type);
CREATE INDEX utilityBills_connectionId ON utilityBills (connectionId, dueDate) WHERE connectionId IS NOT NULL;
${defineAttachmentOwner('utilityBillId', 'utilityBills')}

CREATE TABLE parkingSlots (
  id TEXT PRIMARY KEY,
  houseId TEXT NOT NULL REFERENCES houses (id) ON DELETE CASCADE,
  label TEXT NOT NULL CHECK (label <> ''),
  vehicleNo TEXT NOT NULL,
  vehicleType TEXT NOT NULL CHECK (vehicleType IN ('Car', 'Bike', 'Other'))
) STRICT;
CREATE INDEX parkingSlots_houseId ON parkingSlots (houseId);
`;
