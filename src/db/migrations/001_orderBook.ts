// Every synced table ends with `versions` (field name to version, as JSON) and `unknown_fields`
// (fields that a later release added). Synced tables have no foreign keys between them, because
// sync can deliver a child record before its parent.
const VERSION_COLUMNS = 'versions TEXT NOT NULL, unknown_fields TEXT';

export const ORDER_BOOK_SCHEMA = `
CREATE TABLE shops (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  phone TEXT,
  currency TEXT NOT NULL,
  bank_account TEXT,
  reminder_lead_min INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  ${VERSION_COLUMNS}
) STRICT;

CREATE TABLE customers (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  search_key TEXT NOT NULL,
  phone TEXT,
  note TEXT,
  created_at INTEGER NOT NULL,
  deleted_at INTEGER,
  merged_into_id TEXT,
  ${VERSION_COLUMNS}
) STRICT;
CREATE INDEX customers_by_name ON customers (search_key, id)
  WHERE deleted_at IS NULL AND merged_into_id IS NULL;
CREATE INDEX customers_by_phone ON customers (phone);

CREATE TABLE orders (
  id TEXT PRIMARY KEY NOT NULL,
  number INTEGER NOT NULL,
  number_suffix TEXT NOT NULL,
  customer_id TEXT NOT NULL,
  status TEXT NOT NULL,
  fulfilment TEXT NOT NULL,
  due_at INTEGER NOT NULL,
  total INTEGER NOT NULL,
  paid_amount INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  delivered_at INTEGER,
  cancelled_at INTEGER,
  deleted_at INTEGER,
  assignee_id TEXT,
  deposit_amount INTEGER NOT NULL,
  is_collected_on_delivery INTEGER NOT NULL,
  description TEXT NOT NULL,
  first_flower_name TEXT,
  search_text TEXT NOT NULL DEFAULT '',
  recipient_name TEXT,
  recipient_phone TEXT,
  address TEXT,
  card_message TEXT,
  note TEXT,
  rating INTEGER,
  feedback TEXT,
  pricing TEXT NOT NULL,
  ${VERSION_COLUMNS}
) STRICT;
CREATE INDEX orders_by_number ON orders (number);
CREATE INDEX orders_by_due_time
  ON orders (due_at, cancelled_at, status, total, paid_amount, customer_id, deleted_at)
  WHERE deleted_at IS NULL;
CREATE INDEX orders_by_customer
  ON orders (customer_id, deleted_at, cancelled_at, due_at, total, paid_amount);
CREATE INDEX orders_for_search
  ON orders (due_at, number, search_text, status, cancelled_at, total, paid_amount, deleted_at)
  WHERE deleted_at IS NULL;
CREATE INDEX open_orders ON orders (due_at, status)
  WHERE deleted_at IS NULL AND cancelled_at IS NULL AND status <> 'delivered';
CREATE INDEX unpaid_orders ON orders (due_at, status, total, paid_amount, customer_id)
  WHERE deleted_at IS NULL AND cancelled_at IS NULL AND total > paid_amount;
CREATE INDEX unpaid_deliveries ON orders (delivered_at)
  WHERE deleted_at IS NULL AND cancelled_at IS NULL AND total > paid_amount;
CREATE INDEX deleted_orders ON orders (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE payments (
  id TEXT PRIMARY KEY NOT NULL,
  order_id TEXT NOT NULL,
  amount INTEGER NOT NULL,
  kind TEXT NOT NULL,
  method TEXT NOT NULL,
  paid_at INTEGER NOT NULL,
  voided_at INTEGER,
  ${VERSION_COLUMNS}
) STRICT;
CREATE INDEX payments_by_order ON payments (order_id);
CREATE INDEX payments_by_time ON payments (paid_at, method, amount, order_id, voided_at)
  WHERE voided_at IS NULL;

CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  order_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  remote_key TEXT,
  taken_by TEXT,
  created_at INTEGER NOT NULL,
  deleted_at INTEGER,
  ${VERSION_COLUMNS}
) STRICT;
CREATE INDEX photos_by_order ON photos (order_id, created_at);

CREATE TABLE activity_events (
  id TEXT PRIMARY KEY NOT NULL,
  order_id TEXT NOT NULL,
  actor_id TEXT,
  actor_name TEXT,
  activity TEXT NOT NULL,
  at INTEGER NOT NULL,
  ${VERSION_COLUMNS}
) STRICT;
CREATE INDEX activity_events_by_order ON activity_events (order_id, at);

CREATE TABLE shopping_checks (
  id TEXT PRIMARY KEY NOT NULL,
  order_id TEXT NOT NULL,
  flower_key TEXT NOT NULL,
  bought_stems INTEGER NOT NULL,
  ${VERSION_COLUMNS}
) STRICT;
CREATE INDEX shopping_checks_by_order ON shopping_checks (order_id);

-- What remains of a purged order, so that another device's old copy cannot bring it back.
CREATE TABLE order_tombstones (
  id TEXT PRIMARY KEY NOT NULL,
  number INTEGER NOT NULL,
  deleted_at INTEGER NOT NULL,
  deleted_at_version INTEGER NOT NULL
) STRICT;

-- Derived: the lines of orders that are neither cancelled nor deleted, clustered by due time.
CREATE TABLE order_lines (
  due_at INTEGER NOT NULL,
  order_id TEXT NOT NULL REFERENCES orders (id) ON DELETE CASCADE,
  line_index INTEGER NOT NULL,
  description TEXT NOT NULL,
  description_key TEXT NOT NULL,
  qty INTEGER NOT NULL,
  unit_price INTEGER NOT NULL,
  flowers TEXT NOT NULL,
  PRIMARY KEY (due_at, order_id, line_index)
) STRICT, WITHOUT ROWID;
CREATE INDEX order_lines_by_order ON order_lines (order_id);

-- Derived: folded name words and phones of customers that are neither deleted nor merged.
CREATE TABLE customer_terms (
  term TEXT NOT NULL,
  customer_id TEXT NOT NULL REFERENCES customers (id) ON DELETE CASCADE,
  PRIMARY KEY (term, customer_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX customer_terms_by_customer ON customer_terms (customer_id);

CREATE TABLE enabled_transports (transport TEXT PRIMARY KEY NOT NULL) STRICT;

CREATE TABLE pending_changes (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  transport TEXT NOT NULL REFERENCES enabled_transports (transport) ON DELETE CASCADE,
  record_type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  UNIQUE (transport, record_type, record_id)
) STRICT;

CREATE TABLE device_settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) STRICT;
`;
