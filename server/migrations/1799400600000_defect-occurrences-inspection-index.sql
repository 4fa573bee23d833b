-- Up Migration

CREATE INDEX defect_occurrences_inspection_index ON defect_occurrences (inspection_id);
