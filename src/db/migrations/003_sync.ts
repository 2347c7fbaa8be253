export const SYNC_SCHEMA = `
-- The iCloud files that this device has imported, and those of its own current export.
CREATE TABLE sync_files (path TEXT PRIMARY KEY NOT NULL) STRICT, WITHOUT ROWID;

-- Photos that were deleted or purged here and may still have a copy in iCloud.
CREATE TABLE cloud_photo_deletions (
  photo_id TEXT PRIMARY KEY NOT NULL,
  queued_at INTEGER NOT NULL
) STRICT;
`;
