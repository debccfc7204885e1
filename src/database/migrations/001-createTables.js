// Schema version 1. Columns are named as the record fields are, amounts are integer minor units,
// and columns named "counts" or "…Counts" hold a JSON map from denomination to count.
export const CREATE_TABLES_SQL = `
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  jpegBase64 TEXT NOT NULL
) STRICT;
CREATE INDEX photosByLength ON photos (length(jpegBase64));

CREATE TABLE events (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  venue TEXT,
  startDate TEXT NOT NULL,
  endDate TEXT NOT NULL CHECK (endDate >= startDate),
  sellingHoursPerDay REAL NOT NULL CHECK (sellingHoursPerDay BETWEEN 0 AND 24),
  currency TEXT NOT NULL,
  currencyExponent INTEGER NOT NULL CHECK (currencyExponent BETWEEN 0 AND 3),
  denominations TEXT NOT NULL,
  paymentLabels TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('planning', 'open', 'closed')),
  createdAt TEXT NOT NULL,
  closedAt TEXT CHECK ((closedAt IS NOT NULL) = (status = 'closed'))
) STRICT;

CREATE TABLE deals (
  id TEXT PRIMARY KEY,
  eventId TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  tiers TEXT NOT NULL
) STRICT;
CREATE INDEX dealsByEvent ON deals (eventId);

CREATE TABLE products (
  id TEXT PRIMARY KEY,
  eventId TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  name TEXT NOT NULL,
  category TEXT,
  photoId TEXT REFERENCES photos,
  sortOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX productsByEvent ON products (eventId, sortOrder);
CREATE INDEX productsByPhoto ON products (photoId);

CREATE TABLE variants (
  id TEXT PRIMARY KEY,
  productId TEXT NOT NULL REFERENCES products ON DELETE CASCADE,
  label TEXT NOT NULL,
  price INTEGER NOT NULL CHECK (price >= 0),
  unitCost INTEGER NOT NULL CHECK (unitCost >= 0),
  openingQty INTEGER NOT NULL CHECK (openingQty >= 0),
  restockedQty INTEGER NOT NULL CHECK (restockedQty >= 0),
  restockThreshold INTEGER NOT NULL CHECK (restockThreshold >= 0),
  chipColor TEXT NOT NULL,
  isHidden INTEGER NOT NULL CHECK (isHidden IN (0, 1)),
  photoId TEXT REFERENCES photos,
  dealId TEXT REFERENCES deals ON DELETE SET NULL,
  sortOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX variantsByProduct ON variants (productId, sortOrder);
CREATE INDEX variantsByPhoto ON variants (photoId);
CREATE INDEX variantsByDeal ON variants (dealId);

CREATE TABLE writeOffs (
  id TEXT PRIMARY KEY,
  variantId TEXT NOT NULL REFERENCES variants ON DELETE CASCADE,
  qty INTEGER NOT NULL CHECK (qty > 0),
  unitCost INTEGER NOT NULL CHECK (unitCost >= 0),
  reason TEXT NOT NULL CHECK (reason IN ('damaged', 'lost')),
  at TEXT NOT NULL,
  localDate TEXT NOT NULL,
  localTime TEXT NOT NULL
) STRICT;
CREATE INDEX writeOffsByVariant ON writeOffs (variantId, qty);

-- floatCounts, sales and cashMovements share one sequence per event. It orders them; the clock never does.
CREATE TABLE floatCounts (
  id TEXT PRIMARY KEY,
  eventId TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  sequence INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('opening', 'recount', 'closing')),
  counts TEXT NOT NULL,
  at TEXT NOT NULL,
  localDate TEXT NOT NULL,
  localTime TEXT NOT NULL,
  UNIQUE (eventId, sequence)
) STRICT;

CREATE TABLE sales (
  id TEXT PRIMARY KEY,
  eventId TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  sequence INTEGER NOT NULL,
  total INTEGER NOT NULL CHECK (total >= 0),
  costOfGoods INTEGER NOT NULL CHECK (costOfGoods >= 0),
  tenderType TEXT NOT NULL CHECK (tenderType IN ('cash', 'other', 'split')),
  paymentLabel TEXT CHECK ((paymentLabel IS NULL) = (tenderType = 'cash')),
  cashAmount INTEGER NOT NULL CHECK (cashAmount BETWEEN 0 AND total),
  tip INTEGER NOT NULL CHECK (tip >= 0),
  tenderedCounts TEXT NOT NULL,
  changeCounts TEXT NOT NULL,
  voidKind TEXT CHECK (voidKind IN ('mistake', 'refund')),
  at TEXT NOT NULL,
  localDate TEXT NOT NULL,
  localTime TEXT NOT NULL,
  UNIQUE (eventId, sequence)
) STRICT;
-- Covering indexes: the median total, the event totals and the drawer never read the table.
CREATE INDEX salesByTotal ON sales (eventId, voidKind, total, costOfGoods);
CREATE INDEX salesByPieces ON sales (eventId, tenderedCounts, changeCounts, sequence, voidKind);
-- Few sales are voided, so excluding these is cheaper than looking up the sale of every line.
CREATE INDEX voidedSales ON sales (voidKind, id) WHERE voidKind IS NOT NULL;

-- variantId uses NO ACTION: it blocks deleting a sold variant, yet lets an event's cascade finish.
CREATE TABLE saleLines (
  saleId TEXT NOT NULL REFERENCES sales ON DELETE CASCADE,
  lineIndex INTEGER NOT NULL,
  variantId TEXT REFERENCES variants,
  customName TEXT CHECK ((customName IS NULL) <> (variantId IS NULL)),
  qty INTEGER NOT NULL CHECK (qty > 0),
  unitPrice INTEGER NOT NULL CHECK (unitPrice >= 0),
  unitCost INTEGER NOT NULL CHECK (unitCost >= 0),
  lineTotal INTEGER NOT NULL CHECK (lineTotal >= 0),
  PRIMARY KEY (saleId, lineIndex)
) STRICT, WITHOUT ROWID;
CREATE INDEX saleLinesByVariant ON saleLines (variantId, qty, unitCost, lineTotal);

CREATE TABLE cashMovements (
  id TEXT PRIMARY KEY,
  eventId TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  sequence INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('in', 'out', 'break', 'refund')),
  inCounts TEXT NOT NULL,
  outCounts TEXT NOT NULL,
  note TEXT,
  saleId TEXT REFERENCES sales ON DELETE CASCADE CHECK ((saleId IS NOT NULL) = (kind = 'refund')),
  isVoided INTEGER NOT NULL CHECK (isVoided IN (0, 1)),
  at TEXT NOT NULL,
  localDate TEXT NOT NULL,
  localTime TEXT NOT NULL,
  UNIQUE (eventId, sequence)
) STRICT;
CREATE INDEX cashMovementsBySale ON cashMovements (saleId);

CREATE TABLE expenses (
  id TEXT PRIMARY KEY,
  eventId TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  category TEXT NOT NULL
    CHECK (category IN ('booth', 'travel', 'lodging', 'food', 'supplies', 'other')),
  amount INTEGER NOT NULL CHECK (amount > 0),
  date TEXT NOT NULL,
  note TEXT,
  cashMovementId TEXT REFERENCES cashMovements ON DELETE CASCADE
) STRICT;
CREATE INDEX expensesByEvent ON expenses (eventId, date);
CREATE INDEX expensesByCashMovement ON expenses (cashMovementId);

CREATE TABLE queueItems (
  id TEXT PRIMARY KEY,
  eventId TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  queue TEXT NOT NULL CHECK (queue IN ('restock', 'packing', 'loadout')),
  text TEXT NOT NULL,
  variantId TEXT REFERENCES variants ON DELETE CASCADE,
  qty INTEGER CHECK (qty >= 0),
  isDone INTEGER NOT NULL CHECK (isDone IN (0, 1)),
  sortOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX queueItemsByEvent ON queueItems (eventId, queue, sortOrder);
CREATE INDEX queueItemsByVariant ON queueItems (variantId);
`
