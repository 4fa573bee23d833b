-- Up Migration

-- The counters keep the cost of the vehicle list and the dashboard independent of the number of
-- inspections. A submission, review or resolution locks the vehicle row before any other row and
-- updates the counters in the same transaction.
ALTER TABLE vehicles
  ADD COLUMN unreviewed_count integer NOT NULL DEFAULT 0,
  ADD COLUMN open_defect_count integer NOT NULL DEFAULT 0,
  ADD COLUMN resolved_defect_count integer NOT NULL DEFAULT 0,
  ADD COLUMN service_status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN open_defect_count > 0 THEN 'certification_required'
      WHEN resolved_defect_count > 0 THEN 'acknowledgment_required'
      ELSE 'ready'
    END
  ) STORED;

UPDATE vehicles SET
  unreviewed_count =
    (SELECT count(*) FROM inspections WHERE vehicle_id = vehicles.id AND status = 'submitted'),
  open_defect_count =
    (SELECT count(*) FROM defects WHERE vehicle_id = vehicles.id AND status = 'open'),
  resolved_defect_count =
    (SELECT count(*) FROM defects WHERE vehicle_id = vehicles.id AND status = 'resolved');

CREATE INDEX inspections_vehicle_submitted_at_index ON inspections (vehicle_id, submitted_at, id);

-- The inspection list filters by submitted_at and sorts by received_at. This index finds the few
-- reports that arrived long after the end of a date range.
CREATE INDEX inspections_late_upload_index ON inspections (org_id, received_at, id, submitted_at)
  WHERE received_at - submitted_at > interval '1 hour';

-- The format of JavaScript's Date.prototype.toISOString, in any session time zone.
CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text
  LANGUAGE sql STABLE PARALLEL SAFE
  RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
