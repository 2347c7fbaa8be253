-- Up Migration

-- Times are epoch milliseconds, as in the app.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  language text NOT NULL,
  notification_counter bigint NOT NULL DEFAULT 0
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  expires_at bigint NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at bigint NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  resets_at bigint NOT NULL
);

CREATE TABLE shops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  phone text,
  currency text NOT NULL,
  plan_expires_at bigint,
  -- Every write to a shop increments this first, so its values follow commit order.
  change_counter bigint NOT NULL DEFAULT 0,
  -- The highest cursor that the owner's app has sent back.
  acknowledged_cursor bigint NOT NULL DEFAULT 0
);

CREATE TABLE staff_members (
  id text PRIMARY KEY DEFAULT gen_random_uuid(),
  shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL,
  can_start_delivery boolean NOT NULL,
  can_send_invoice boolean NOT NULL,
  is_active boolean NOT NULL DEFAULT true,
  UNIQUE (shop_id, user_id)
);
CREATE UNIQUE INDEX ON staff_members (user_id) WHERE is_active;

CREATE TABLE invites (
  code text PRIMARY KEY,
  shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  can_start_delivery boolean NOT NULL,
  can_send_invoice boolean NOT NULL,
  expires_at bigint NOT NULL,
  -- No foreign key: the invite stays used after its user deletes the account.
  used_by uuid
);
CREATE INDEX ON invites (shop_id);

CREATE TABLE jobs (
  shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
  id text NOT NULL,
  display_number text NOT NULL,
  -- Null once the job is withdrawn, as are details and invoice.
  assignee_id text,
  -- Everyone who has held the job. Their queued photos are still accepted.
  assignee_history text[] NOT NULL,
  status text NOT NULL,
  is_cancelled boolean NOT NULL,
  -- The member whose forward step was the last status change.
  undo_member_id text,
  -- json rather than jsonb, which rejects NUL and unpaired surrogates in pasted text.
  details json,
  invoice json,
  last_event_cursor bigint NOT NULL DEFAULT 0,
  -- When the job was first found closed and fully fetched by the owner.
  retention_started_at bigint,
  PRIMARY KEY (shop_id, id)
);

CREATE TABLE job_events (
  shop_id uuid NOT NULL,
  cursor bigint NOT NULL,
  job_id text NOT NULL,
  id text NOT NULL,
  actor_id text,
  actor_name text,
  activity json NOT NULL,
  occurred_at bigint NOT NULL,
  PRIMARY KEY (shop_id, cursor),
  FOREIGN KEY (shop_id, job_id) REFERENCES jobs ON DELETE CASCADE
);

CREATE TABLE command_outcomes (
  shop_id uuid NOT NULL,
  job_id text NOT NULL,
  user_id uuid NOT NULL,
  event_id text NOT NULL,
  outcome json NOT NULL,
  PRIMARY KEY (shop_id, job_id, user_id, event_id),
  FOREIGN KEY (shop_id, job_id) REFERENCES jobs ON DELETE CASCADE
);

CREATE TABLE photos (
  key text PRIMARY KEY,
  shop_id uuid NOT NULL,
  job_id text NOT NULL,
  id text NOT NULL,
  kind text NOT NULL,
  content_type text NOT NULL,
  taken_by text,
  created_at bigint NOT NULL,
  is_fetched_by_owner boolean NOT NULL,
  UNIQUE (shop_id, job_id, id),
  FOREIGN KEY (shop_id, job_id) REFERENCES jobs ON DELETE CASCADE
);

-- Files that no photo row refers to: unfinished uploads and deleted photos.
CREATE TABLE orphaned_photo_files (
  key text PRIMARY KEY,
  delete_after bigint NOT NULL
);

-- A trigger, because most photo rows are deleted by a cascade.
CREATE FUNCTION record_orphaned_photo_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO orphaned_photo_files (key, delete_after) VALUES (OLD.key, 0);
  RETURN NULL;
END;
$$;
CREATE TRIGGER record_orphaned_photo_file AFTER DELETE ON photos
  FOR EACH ROW EXECUTE FUNCTION record_orphaned_photo_file();

CREATE TABLE inbox_notifications (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  cursor bigint NOT NULL,
  id uuid NOT NULL UNIQUE,
  template text NOT NULL,
  text text NOT NULL,
  order_id text,
  created_at bigint NOT NULL,
  PRIMARY KEY (user_id, cursor)
);

CREATE TABLE telemetry_counts (
  day date NOT NULL,
  app_version text NOT NULL,
  platform text NOT NULL,
  event text NOT NULL,
  event_count bigint NOT NULL,
  PRIMARY KEY (day, app_version, platform, event)
);

CREATE TABLE crash_reports (
  day date NOT NULL,
  app_version text NOT NULL,
  platform text NOT NULL,
  report jsonb NOT NULL
);
