-- Up Migration

-- The notes that amendments replaced, oldest first. A signature can have been given for any of them.
ALTER TABLE defects ADD COLUMN earlier_resolution_notes text[] NOT NULL DEFAULT '{}';
