-- A pause that is under way was for orders alone.
ALTER TABLE stores ADD "pauseCovers" json NOT NULL DEFAULT '["orders"]';
