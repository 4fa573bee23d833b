-- Up Migration

CREATE TABLE inspections (
  -- Generated on the phone. The primary key makes a repeated submission idempotent.
  id uuid PRIMARY KEY,
  -- org_id and template_id have no foreign key: every concurrent submission of one organization
  -- would lock the same two parent rows. Only the purge deletes them, after the inspections.
  org_id uuid NOT NULL,
  template_id uuid NOT NULL,
  template_version integer NOT NULL,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  driver_member_id uuid REFERENCES members ON DELETE SET NULL,
  type text NOT NULL,
  odometer integer NOT NULL,
  fuel_level text NOT NULL,
  remarks text,
  defect_count integer NOT NULL,

  -- Copied at submission, so a later edit of the vehicle or member leaves the record unchanged.
  unit_number text NOT NULL,
  vin text,
  vehicle_type text NOT NULL,
  driver_name text NOT NULL,

  signature_name text NOT NULL,
  signature_statement text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  submitted_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL DEFAULT now(),

  status text NOT NULL DEFAULT 'submitted',
  reviewed_by uuid REFERENCES members ON DELETE SET NULL,
  reviewer_name text,
  reviewed_at timestamptz(3),

  -- The key of the stored photo with the lowest position, for list rows.
  photo_key uuid
);
CREATE INDEX inspections_received_at_index ON inspections (org_id, received_at, id);
CREATE INDEX inspections_submitted_at_index ON inspections (org_id, submitted_at, id);
CREATE INDEX inspections_status_index ON inspections (org_id, status, received_at, id);
CREATE INDEX inspections_vehicle_index ON inspections (vehicle_id, received_at, id);
CREATE INDEX inspections_driver_index ON inspections (driver_member_id, received_at, id);
CREATE INDEX inspections_reviewed_by_index ON inspections (reviewed_by) WHERE reviewed_by IS NOT NULL;
CREATE INDEX inspections_vehicle_submitted_at_index ON inspections (vehicle_id, submitted_at, id);
-- The inspection list filters by submitted_at and sorts by received_at. This index finds the few
-- reports that arrived long after the end of a date range.
CREATE INDEX inspections_late_upload_index ON inspections (org_id, received_at, id, submitted_at)
  WHERE received_at - submitted_at > interval '1 hour';

-- Rows are never updated. inspection_id has no foreign key, whose check would run once per row:
-- results are inserted in the same statement as their inspection and purged with it.
CREATE TABLE item_results (
  inspection_id uuid NOT NULL,
  position integer NOT NULL,
  id uuid NOT NULL,
  -- NULL for a defect that is not on the checklist.
  template_item_id uuid,
  section text NOT NULL,
  item_label text NOT NULL,
  result text NOT NULL,
  note text,
  PRIMARY KEY (inspection_id, position)
);

-- One row for each item result submitted with has_photo. The upload sets key and the bytes.
CREATE TABLE photos (
  inspection_id uuid NOT NULL REFERENCES inspections ON DELETE CASCADE,
  item_result_id uuid NOT NULL,
  position integer NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'stored', 'unavailable')),
  key uuid UNIQUE,
  image_bytes bytea,
  thumbnail_bytes bytea,
  PRIMARY KEY (inspection_id, item_result_id)
);
-- JPEG data is already compressed.
ALTER TABLE photos
  ALTER COLUMN image_bytes SET STORAGE EXTERNAL,
  ALTER COLUMN thumbnail_bytes SET STORAGE EXTERNAL;

CREATE TABLE defects (
  -- The id of the item result that first reported the defect.
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  inspection_id uuid NOT NULL REFERENCES inspections ON DELETE CASCADE,
  position integer NOT NULL,
  reported_at timestamptz(3) NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved', 'acknowledged')),

  resolution_type text,
  resolution_note text,
  -- The notes that amendments replaced, oldest first. A signature can have been given for any of them.
  earlier_resolution_notes text[] NOT NULL DEFAULT '{}',
  resolution_note_amended_at timestamptz(3),
  mechanic_name text,
  resolved_by uuid REFERENCES members ON DELETE SET NULL,
  resolved_at timestamptz(3),
  resolution_signature_name text,
  resolution_statement text,

  acknowledging_inspection_id uuid,
  acknowledged_by uuid REFERENCES members ON DELETE SET NULL,
  acknowledged_at timestamptz(3),
  acknowledgment_signature_name text,
  acknowledgment_statement text
);
CREATE INDEX defects_status_index ON defects (org_id, status, reported_at, id);
CREATE INDEX defects_vehicle_index ON defects (vehicle_id, status, reported_at, id);
CREATE INDEX defects_inspection_index ON defects (inspection_id);
CREATE INDEX defects_resolved_by_index ON defects (resolved_by) WHERE resolved_by IS NOT NULL;
CREATE INDEX defects_acknowledged_by_index ON defects (acknowledged_by) WHERE acknowledged_by IS NOT NULL;
CREATE INDEX defects_acknowledging_inspection_index ON defects (acknowledging_inspection_id)
  WHERE acknowledging_inspection_id IS NOT NULL;

-- Links every defect result to its defect: the first report and each "Still not fixed" repeat.
CREATE TABLE defect_occurrences (
  item_result_id uuid PRIMARY KEY,
  defect_id uuid NOT NULL REFERENCES defects ON DELETE CASCADE,
  inspection_id uuid NOT NULL
);
CREATE INDEX defect_occurrences_defect_index ON defect_occurrences (defect_id);
CREATE INDEX defect_occurrences_inspection_index ON defect_occurrences (inspection_id);
