// None of these tables is backed up or synced: they hold this device's view of the staff server.
export const STAFF_SCHEMA = `
-- A staff member's changes, in the order made. A rejected one stays until it is dismissed.
CREATE TABLE staff_outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  job_id TEXT NOT NULL,
  display_number TEXT NOT NULL,
  change TEXT NOT NULL,
  rejection TEXT
) STRICT;

-- The owner's orders that the server holds, with the status that it was last known to have.
CREATE TABLE published_jobs (
  order_id TEXT PRIMARY KEY NOT NULL,
  server_status TEXT NOT NULL
) STRICT;

CREATE TABLE deferred_staff_events (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  order_id TEXT NOT NULL,
  event TEXT NOT NULL
) STRICT;

CREATE TABLE staff_photo_downloads (
  photo_id TEXT PRIMARY KEY NOT NULL,
  remote_key TEXT NOT NULL
) STRICT;

CREATE TABLE staff_notifications (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  template TEXT NOT NULL,
  text TEXT NOT NULL,
  order_id TEXT,
  created_at INTEGER NOT NULL,
  is_read INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX open_orders_by_assignee ON orders (assignee_id)
  WHERE assignee_id IS NOT NULL AND deleted_at IS NULL AND cancelled_at IS NULL AND status <> 'delivered';
`;
