-- Stays and bills become records. Each order that exists keeps its number, and what is in History
-- or the report keeps its date and its total. "order_days" comes from storage/order-days.ts.

ALTER TABLE stores
  ADD charges json NOT NULL DEFAULT '{"taxPercent":0,"servicePercent":0,"deliveryFeeCents":0}',
  ADD "prepMinutes" int NOT NULL DEFAULT 15;

CREATE TABLE sittings (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  "tableIds" json NOT NULL,
  "formerTableIds" json NOT NULL,
  "table" text NOT NULL,
  seats int,
  "ticketIds" json NOT NULL,
  guests int,
  "serviceDate" date NOT NULL,
  rounds int NOT NULL,
  "openedByOrder" boolean NOT NULL,
  "stillSeated" boolean NOT NULL,
  "billShown" boolean NOT NULL,
  "seatedAt" timestamptz NOT NULL,
  "lastActiveAt" timestamptz NOT NULL,
  "endedAt" timestamptz,
  "joinedIntoId" uuid,
  steps json NOT NULL,
  version int NOT NULL
) WITH (fillfactor = 80);

CREATE TABLE bills (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  state text NOT NULL,
  "serviceDate" date NOT NULL,
  channel text NOT NULL,
  heading text NOT NULL,
  "sittingId" uuid,
  "orderId" uuid,
  "splitFromId" uuid,
  charges json NOT NULL,
  discount json,
  "subtotalCents" bigint NOT NULL,
  "compCents" bigint NOT NULL,
  "discountCents" bigint NOT NULL,
  "serviceCents" bigint NOT NULL,
  "deliveryFeeCents" bigint NOT NULL,
  "taxCents" bigint NOT NULL,
  "totalCents" bigint NOT NULL CHECK ("totalCents" >= 0),
  payments json NOT NULL,
  "tipCents" bigint NOT NULL,
  "coveredCents" bigint NOT NULL,
  "writeOffReason" text,
  "openedAt" timestamptz NOT NULL,
  "closedAt" timestamptz,
  "closedOn" date,
  steps json NOT NULL,
  lines json,
  version int NOT NULL
) WITH (fillfactor = 90);

-- Tickets, reservations and tables. A push's token is looked up from its customer as it leaves.

ALTER TABLE queue_tickets
  DROP "customerPushToken",
  ADD "serviceDate" date,
  ADD phone text,
  ADD junk boolean NOT NULL DEFAULT false,
  ADD "sittingId" uuid,
  ADD "spendSource" text;

ALTER TABLE reservations
  ADD phone text,
  ADD junk boolean NOT NULL DEFAULT false,
  ADD "sittingId" uuid;

ALTER TABLE dining_tables ADD seats int, ADD "sittingId" uuid;

-- A new id that sorts like the old one.
CREATE FUNCTION id_from(old uuid) RETURNS uuid LANGUAGE sql IMMUTABLE
RETURN (left(old::text, 24) || left(md5(old::text), 12))::uuid;

-- Who was one party: those with the same ticket, or else with open orders at the same table.

CREATE TEMPORARY TABLE placed AS
SELECT orders.id, day, id_from(coalesce("ticketId", CASE WHEN "archivedAt" IS NULL THEN "tableId" END)) AS sitting
FROM orders JOIN order_days USING (id);

CREATE TEMPORARY TABLE parties AS
SELECT
  sitting AS id,
  "storeId",
  (array_agg("tableId" ORDER BY at DESC) FILTER (WHERE present))[1] AS "tableId",
  (array_agg(name ORDER BY present DESC, at DESC) FILTER (WHERE name IS NOT NULL))[1] AS name,
  coalesce(min(day) FILTER (WHERE present), min(day)) AS day,
  coalesce(max(round), 0) AS rounds,
  bool_or(owes) AS owes,
  min(at) AS first,
  max(at) AS last,
  max("archivedAt") AS "paidAt"
FROM (
  SELECT sitting, "storeId", "tableId", "table" AS name, day, round, "createdAt" AS at, "archivedAt",
    "archivedAt" IS NULL AS present, "archivedAt" IS NULL AND state <> 'cancelled' AS owes
  FROM orders JOIN placed USING (id) WHERE sitting IS NOT NULL
  UNION ALL
  SELECT id_from(tickets.id), tables."storeId", tables.id, tables.name, tickets.date, NULL,
    (party->>'seatedAt')::timestamptz, NULL, true, false
  FROM dining_tables tables JOIN queue_tickets tickets ON tickets.id = (party->>'ticketId')::uuid
) signs
GROUP BY sitting, "storeId";

-- A table goes to the party that was there last. Another that still owes is set aside.
UPDATE dining_tables SET "sittingId" = latest.id, version = version + 1,
  party = CASE WHEN id_from((party->>'ticketId')::uuid) = latest.id THEN party END
FROM (SELECT DISTINCT ON ("tableId") "tableId", id FROM parties ORDER BY "tableId", last DESC) latest
WHERE dining_tables.id = latest."tableId";

INSERT INTO sittings
SELECT
  parties.id, parties."storeId",
  CASE WHEN tables.id IS NULL THEN '[]' ELSE json_build_array(tables.id) END, '[]',
  coalesce(parties.name, ''), NULL,
  CASE WHEN tickets.id IS NULL THEN '[]' ELSE json_build_array(tickets.id) END, tickets."partySize",
  day, rounds, tickets.id IS NULL, tables.id IS NOT NULL AND NOT owes, false,
  least(first, tickets."closedAt"), greatest(last, "paidAt"),
  CASE WHEN tables.id IS NULL AND NOT owes THEN greatest(last, "paidAt") END, NULL, '[]', 1
FROM parties
LEFT JOIN dining_tables tables ON tables."sittingId" = parties.id
LEFT JOIN queue_tickets tickets ON id_from(tickets.id) = parties.id;

UPDATE queue_tickets SET
  "serviceDate" = date,
  "spendSource" = CASE WHEN "spendCents" IS NOT NULL THEN 'typed' END,
  "sittingId" = (SELECT id FROM sittings WHERE sittings.id = id_from(queue_tickets.id));
ALTER TABLE queue_tickets ALTER "serviceDate" SET NOT NULL;

-- A party's open rounds share a bill. Every other order has one of its own.

CREATE TEMPORARY TABLE billed AS
SELECT
  placed.id, sitting,
  CASE WHEN running THEN sittings."serviceDate" ELSE day END AS day,
  CASE WHEN state = 'cancelled' THEN NULL
    WHEN running THEN first_value(placed.id) OVER (PARTITION BY sitting, running ORDER BY placed.id)
    ELSE placed.id END AS bill,
  running AND sittings."tableIds"::text = '[]' AS aside
FROM orders
JOIN placed USING (id)
LEFT JOIN sittings ON sittings.id = sitting,
LATERAL (SELECT sitting IS NOT NULL AND "archivedAt" IS NULL AS running) open_round;

INSERT INTO bills
SELECT
  id_from(bill), orders."storeId",
  CASE WHEN "archivedAt" IS NULL THEN 'open' WHEN "writeOffReason" IS NULL THEN 'paid' ELSE 'written_off' END,
  day, channel,
  CASE WHEN orders."table" IS NULL THEN replace(initcap(channel), '_In', '-in') || ' #' || orders.number
    WHEN orders."table" ~* '^[a-z]?[0-9]+[a-z]?$' THEN 'Table ' || orders."table"
    ELSE orders."table" END,
  sitting, CASE WHEN sitting IS NULL THEN orders.id END, NULL,
  '{"taxPercent":0,"servicePercent":0,"deliveryFeeCents":0}', NULL,
  total, 0, 0, 0, 0, 0, total, '[]', 0,
  CASE WHEN "archivedAt" IS NOT NULL AND "writeOffReason" IS NULL AND tickets."spendCents" IS NOT NULL
    THEN total ELSE 0 END,
  "writeOffReason", orders."createdAt", "archivedAt", CASE WHEN "archivedAt" IS NOT NULL THEN day END,
  CASE WHEN "archivedAt" IS NULL THEN '[]' ELSE json_build_array(
    jsonb_build_object('at', history->-1->'at', 'byMemberId', history->-1->'byMemberId', 'byEmail', email, 'cents', total)
    || CASE WHEN "writeOffReason" IS NULL THEN '{"kind":"paid","text":"Paid"}'
      ELSE jsonb_build_object('kind', 'written_off', 'text', 'Written off', 'reason', "writeOffReason") END
  ) END,
  CASE WHEN "archivedAt" IS NOT NULL THEN (
    SELECT json_agg(json_build_object(
      'orderId', orders.id, 'lineNo', line->'lineNo', 'itemId', line->'itemId', 'name', line->'name',
      'options', (SELECT coalesce(json_agg(chosen->'name'), '[]') FROM json_array_elements(line->'options') chosen),
      'priceCents', line->'priceCents', 'qty', line->'qty', 'compReason', NULL,
      'totalCents', (line->>'priceCents')::bigint * (line->>'qty')::int))
    FROM json_array_elements(lines) line
  ) END,
  1
FROM (
  SELECT bill, min(day) AS day, sum("totalCents") AS total FROM billed JOIN orders USING (id)
  WHERE bill IS NOT NULL GROUP BY bill
) sums
JOIN orders ON orders.id = bill
JOIN (SELECT id, sitting FROM billed) own ON own.id = bill
LEFT JOIN queue_tickets tickets ON tickets.id = "ticketId"
LEFT JOIN members ON members.id = (history->-1->>'byMemberId')::uuid
LEFT JOIN users ON users.id = members."userId";

-- Orders

DROP INDEX orders_at_table, orders_of_ticket, orders_archived;

ALTER TABLE orders
  DROP "customerPushToken",
  ADD "serviceDate" date,
  ADD "sittingId" uuid,
  ADD newcomer boolean NOT NULL DEFAULT false,
  ADD phone text,
  ADD paid boolean NOT NULL DEFAULT false,
  ADD steps json NOT NULL DEFAULT '[]',
  ADD changes json NOT NULL DEFAULT '[]',
  ADD junk boolean NOT NULL DEFAULT false,
  ADD "dueAt" timestamptz;

UPDATE orders SET
  "serviceDate" = day,
  "sittingId" = sitting,
  "tableId" = CASE WHEN aside THEN NULL ELSE "tableId" END,
  paid = state = 'archived',
  version = version + 1,
  "dueAt" = (
    SELECT (step->>'at')::timestamptz + interval '15 minutes' FROM json_array_elements(history) step
    WHERE step->>'state' = 'accepted' LIMIT 1
  ),
  lines = (
    SELECT json_agg(line::jsonb || jsonb_build_object(
      'station', 'Kitchen',
      'state', CASE WHEN state IN ('ready', 'out_for_delivery') THEN 'done'
        WHEN state IN ('completed', 'archived') THEN 'served' ELSE 'waiting' END,
      'since', history->-1->'at',
      'counted', true,
      'shares', CASE WHEN bill IS NULL THEN '[]' ELSE
        jsonb_build_array(jsonb_build_object('billId', id_from(bill), 'qty', line->'qty', 'compReason', NULL)) END
    ) ORDER BY place)
    FROM json_array_elements(lines) WITH ORDINALITY AS listed (line, place)
  ),
  "removedLines" = (
    SELECT coalesce(json_agg(line::jsonb || '{"cooked":false}' ORDER BY place), '[]')
    FROM json_array_elements("removedLines") WITH ORDINALITY AS listed (line, place)
  ),
  -- What a reopening goes back to.
  steps = CASE WHEN state <> 'archived' THEN '[]' ELSE json_build_array(json_build_object(
    'kind', 'handed_over', 'at', history->-1->'at', 'byMemberId', history->-1->'byMemberId',
    'byEmail', NULL, 'text', CASE WHEN "writeOffReason" IS NULL THEN 'Checked out' ELSE 'Written off' END,
    'before', json_build_object(
      'state', CASE WHEN channel = 'delivery' THEN 'out_for_delivery' ELSE 'ready' END,
      'dueAt', NULL, 'marks', '[]'::json, 'paidBillId', id_from(bill))
  )) END
FROM billed WHERE billed.id = orders.id;
ALTER TABLE orders ALTER "serviceDate" SET NOT NULL;

DROP TABLE order_days, placed, parties, billed;
DROP FUNCTION id_from;

CREATE INDEX orders_archived ON orders ("storeId", "serviceDate", "archivedAt", id)
  WHERE "archivedAt" IS NOT NULL;
CREATE INDEX orders_of_sitting ON orders ("sittingId") WHERE "sittingId" IS NOT NULL;
CREATE INDEX orders_of_guest ON orders ("customerId", id)
  WHERE "customerId" IS NOT NULL AND "sittingId" IS NOT NULL;

CREATE INDEX tickets_of_day ON queue_tickets ("storeId", "serviceDate");

CREATE INDEX sittings_of_day ON sittings ("storeId", "serviceDate");
CREATE INDEX sittings_open ON sittings ("storeId", id) WHERE "endedAt" IS NULL;
CREATE INDEX sittings_ended ON sittings ("storeId", "endedAt") WHERE "endedAt" IS NOT NULL;

CREATE INDEX bills_of_day ON bills ("storeId", "serviceDate");
CREATE INDEX bills_open ON bills ("storeId", id) WHERE state = 'open';
CREATE INDEX bills_of_sitting ON bills ("sittingId") WHERE "sittingId" IS NOT NULL;
CREATE INDEX bills_of_order ON bills ("orderId") WHERE "orderId" IS NOT NULL;
CREATE INDEX bills_closed_on_another_day ON bills ("storeId", "closedOn")
  WHERE "closedOn" <> "serviceDate";

SELECT restrict_to_own_store('sittings'), restrict_to_own_store('bills');
