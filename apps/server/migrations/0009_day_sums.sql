-- A service day's records, summed, so that a year's report reads 365 rows. The triggers below empty
-- a day's row when one of its records changes, and the server fills it again. A day with no row
-- has nothing to sum.
DROP TABLE queue_days;

CREATE TABLE day_sums (
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  date date NOT NULL,
  -- The transaction that last emptied it. Sums are kept only if this is as it was when they began.
  "changedIn" bigint NOT NULL DEFAULT txid_current(),
  sales json,
  queue json,
  "takenOff" json,
  PRIMARY KEY ("storeId", date)
);
CREATE INDEX day_sums_stale ON day_sums (date) WHERE sales IS NULL;

INSERT INTO day_sums ("storeId", date)
SELECT "storeId", "serviceDate" FROM orders
UNION SELECT "storeId", "serviceDate" FROM bills
UNION SELECT "storeId", "serviceDate" FROM queue_tickets;

SELECT restrict_to_own_store('day_sums');

CREATE INDEX orders_taken_off ON orders ("storeId", "serviceDate")
  WHERE state = 'cancelled' OR json_array_length("removedLines") > 0;
CREATE INDEX bills_of_other_days ON bills ("storeId", "serviceDate")
  WHERE "closedOn" <> "serviceDate";

CREATE FUNCTION empty_day_sums() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- A row that goes may be going with its store, which can have no new day.
  IF TG_OP = 'DELETE' OR OLD."serviceDate" <> NEW."serviceDate" THEN
    UPDATE day_sums SET "changedIn" = txid_current(), sales = NULL, queue = NULL, "takenOff" = NULL
    WHERE "storeId" = OLD."storeId" AND date = OLD."serviceDate";
  END IF;
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO day_sums ("storeId", date) VALUES (NEW."storeId", NEW."serviceDate")
    ON CONFLICT ("storeId", date) DO UPDATE
    SET "changedIn" = txid_current(), sales = NULL, queue = NULL, "takenOff" = NULL
    WHERE day_sums."changedIn" <> txid_current() OR day_sums.sales IS NOT NULL;
  END IF;
  RETURN NULL;
END $$;

-- An open bill is in the sums only for its steps, so placing an order empties no day.
CREATE TRIGGER sums_on_insert AFTER INSERT ON bills FOR EACH ROW
  WHEN (NEW.state <> 'open') EXECUTE FUNCTION empty_day_sums();
CREATE TRIGGER sums_on_update AFTER UPDATE ON bills FOR EACH ROW
  WHEN (NEW.state <> 'open' OR json_array_length(NEW.steps) > 0) EXECUTE FUNCTION empty_day_sums();
CREATE TRIGGER sums_on_delete AFTER DELETE ON bills FOR EACH ROW
  WHEN (OLD.state = 'open' AND json_array_length(OLD.steps) > 0) EXECUTE FUNCTION empty_day_sums();

CREATE TRIGGER sums_on_update AFTER UPDATE ON orders FOR EACH ROW
  WHEN (
    'cancelled' IN (OLD.state, NEW.state)
    OR json_array_length(OLD."removedLines") + json_array_length(NEW."removedLines") > 0
  ) EXECUTE FUNCTION empty_day_sums();

CREATE TRIGGER sums_on_update AFTER UPDATE ON sittings FOR EACH ROW
  WHEN ((OLD.guests, OLD."endedAt") IS DISTINCT FROM (NEW.guests, NEW."endedAt"))
  EXECUTE FUNCTION empty_day_sums();

CREATE TRIGGER sums_on_change AFTER INSERT OR UPDATE ON queue_tickets FOR EACH ROW
  EXECUTE FUNCTION empty_day_sums();
