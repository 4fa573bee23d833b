-- Up Migration

CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  unit_number text COLLATE natural_order NOT NULL,
  make text NOT NULL,
  model text,
  year integer,
  vin text,
  plate text,
  vehicle_type text NOT NULL,
  -- 0 means that no mileage is known.
  current_mileage integer NOT NULL DEFAULT 0,
  -- A reading signed before this time does not change current_mileage.
  mileage_corrected_at timestamptz(3),
  last_inspected_at timestamptz(3),
  archived boolean NOT NULL DEFAULT false,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),

  -- The counters keep the cost of the vehicle list and the dashboard independent of the number of
  -- inspections. A submission, review or resolution locks the vehicle row before any other row and
  -- updates the counters in the same transaction.
  unreviewed_count integer NOT NULL DEFAULT 0,
  open_defect_count integer NOT NULL DEFAULT 0,
  resolved_defect_count integer NOT NULL DEFAULT 0,
  service_status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN open_defect_count > 0 THEN 'certification_required'
      WHEN resolved_defect_count > 0 THEN 'acknowledgment_required'
      ELSE 'ready'
    END
  ) STORED,

  -- Both columns omit the case and separators that normalizeVehicleSearch removes from a search.
  search_unit_number text NOT NULL GENERATED ALWAYS AS (
    translate(lower(unit_number), ' #.-', '')
  ) STORED,
  -- A match can continue from make into model. The line breaks separate the other fields.
  search_details text NOT NULL GENERATED ALWAYS AS (
    translate(
      lower(
        (make || coalesce(model, '') || E'\n' || coalesce(plate, '') || E'\n' || coalesce(vin, ''))
          COLLATE natural_order
      ),
      ' #.-',
      ''
    )
  ) STORED
);
CREATE UNIQUE INDEX vehicles_unit_number_unique ON vehicles (org_id, lower(unit_number));
CREATE INDEX vehicles_unit_number_index ON vehicles (org_id, archived, unit_number);

CREATE TABLE mileage_corrections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  member_id uuid REFERENCES members ON DELETE SET NULL,
  previous_mileage integer NOT NULL,
  mileage integer NOT NULL,
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX mileage_corrections_vehicle_index ON mileage_corrections (vehicle_id, created_at, id);
CREATE INDEX mileage_corrections_member_index ON mileage_corrections (member_id);

CREATE TABLE templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text COLLATE natural_order NOT NULL,
  vehicle_type text,
  is_default boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  archived boolean NOT NULL DEFAULT false,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX templates_name_index ON templates (org_id, archived, name, id);
CREATE UNIQUE INDEX templates_default_unique ON templates (org_id, coalesce(vehicle_type, ''))
  WHERE is_default;

-- Rows are never updated: an offline phone can submit against any earlier template_version.
CREATE TABLE template_items (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  template_id uuid NOT NULL REFERENCES templates ON DELETE CASCADE,
  template_version integer NOT NULL,
  position integer NOT NULL,
  section text NOT NULL,
  label text NOT NULL,
  required boolean NOT NULL,
  PRIMARY KEY (template_id, template_version, position)
);
