-- Up Migration

-- Both columns omit the case and separators that normalizeVehicleSearch removes from a search.
ALTER TABLE vehicles
  ADD search_unit_number text NOT NULL GENERATED ALWAYS AS (
    translate(lower(unit_number), ' #.-', '')
  ) STORED,
  -- A match can continue from make into model. The line breaks separate the other fields.
  ADD search_details text NOT NULL GENERATED ALWAYS AS (
    translate(
      lower(
        (make || coalesce(model, '') || E'\n' || coalesce(plate, '') || E'\n' || coalesce(vin, ''))
          COLLATE natural_order
      ),
      ' #.-',
      ''
    )
  ) STORED;
