-- A pause that is under way was for orders alone.
ALTER TABLE stores ADD "pauseCovers" json NOT NULL DEFAULT '["orders"]';

-- Where a customer's order, ticket or booking came from, for the caps on what is unanswered.
CREATE TABLE request_origins (
  "recordId" uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  network text NOT NULL,
  "drainedIds" json NOT NULL,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON request_origins ("storeId");
CREATE INDEX ON request_origins ("createdAt");
SELECT restrict_to_own_store('request_origins');

-- Reminders now go by the round, not by the order.
DROP TABLE order_reminders;
ALTER TABLE stores ADD "lastReminder" json;
