ALTER TABLE queue_tickets
  ADD note text NOT NULL DEFAULT '',
  ADD "heldTableIds" json NOT NULL DEFAULT '[]',
  ADD steps json NOT NULL DEFAULT '[]';

-- The line is in the order of its ids.
DROP INDEX tickets_in_line;
CREATE INDEX tickets_in_line ON queue_tickets ("storeId", id) WHERE "closedAt" IS NULL;

ALTER TABLE reservations
  ALTER "customerId" DROP NOT NULL,
  ADD "tableId" uuid,
  ADD steps json NOT NULL DEFAULT '[]';
