-- Columns carry the API's field names, so that a row is a record. No default reads now(): every
-- instant comes from the server's clock.

-- Accounts. These belong to no store.

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  "createdAt" timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  "codeHash" text NOT NULL,
  "wrongTries" int NOT NULL,
  used boolean NOT NULL,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (email);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  "tokenHash" text NOT NULL UNIQUE,
  "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  "lastUsedAt" timestamptz NOT NULL
);
CREATE INDEX ON sessions ("userId");

CREATE TABLE devices (
  "tokenHash" text PRIMARY KEY,
  id uuid NOT NULL,
  "pushToken" text NOT NULL,
  "sessionId" uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON devices ("sessionId");

CREATE TABLE passkeys (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  "credentialId" text NOT NULL UNIQUE,
  "publicKey" text NOT NULL,
  counter bigint NOT NULL,
  "createdAt" timestamptz NOT NULL,
  "lastUsedAt" timestamptz
);
CREATE INDEX ON passkeys ("userId");

CREATE TABLE passkey_challenges (
  id uuid PRIMARY KEY,
  challenge text NOT NULL,
  "userId" uuid REFERENCES users ON DELETE CASCADE,
  "createdAt" timestamptz NOT NULL
);

CREATE TABLE customers (
  id uuid PRIMARY KEY,
  "tokenHash" text NOT NULL UNIQUE,
  name text,
  "pushToken" text,
  "lastUsedAt" timestamptz NOT NULL
);

-- Stores

CREATE TABLE stores (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  "timeZone" text NOT NULL,
  currency text NOT NULL,
  capacity int NOT NULL,
  hours json NOT NULL,
  services json NOT NULL,
  "queueNotifyAhead" int NOT NULL,
  "queueCode" text NOT NULL,
  "pausedUntil" timestamptz,
  "createdAt" timestamptz NOT NULL,
  version int NOT NULL,
  -- Rises with every write to any of the store's records; raising it takes the store's lock.
  revision bigint NOT NULL,
  "ownerWasMailed" boolean NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('owner', 'staff')),
  active boolean NOT NULL,
  version int NOT NULL
);
CREATE INDEX ON members ("storeId");
CREATE UNIQUE INDEX ON members ("userId") WHERE active;

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  email text NOT NULL,
  role text NOT NULL,
  "expiresAt" timestamptz NOT NULL,
  used boolean NOT NULL,
  version int NOT NULL
);
CREATE INDEX ON invites ("storeId");
CREATE INDEX ON invites (email);

CREATE TABLE holidays (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  "startDate" date NOT NULL,
  "endDate" date NOT NULL CHECK ("endDate" >= "startDate"),
  note text NOT NULL,
  version int NOT NULL
);
CREATE INDEX ON holidays ("storeId", "endDate");

CREATE TABLE media (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  photo bytea NOT NULL,
  thumbnail bytea NOT NULL,
  "unusedSince" timestamptz
);
CREATE INDEX ON media ("storeId");

-- The menu

CREATE TABLE categories (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  name text NOT NULL,
  sort int NOT NULL,
  version int NOT NULL
);
CREATE INDEX ON categories ("storeId");

CREATE TABLE option_groups (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  name text NOT NULL,
  "minChoices" int NOT NULL,
  "maxChoices" int NOT NULL,
  choices json NOT NULL,
  version int NOT NULL
);
CREATE INDEX ON option_groups ("storeId");

CREATE TABLE menu_items (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  "categoryId" uuid NOT NULL REFERENCES categories ON DELETE CASCADE,
  name text NOT NULL,
  "priceCents" int NOT NULL CHECK ("priceCents" >= 0),
  description text NOT NULL,
  channels json NOT NULL,
  "photoUrl" text,
  "optionGroupIds" json NOT NULL,
  sort int NOT NULL,
  "onSale" boolean NOT NULL,
  "offSaleReason" text,
  "backOnSaleAt" timestamptz,
  stock int CHECK (stock >= 0),
  "updatedAt" timestamptz NOT NULL,
  version int NOT NULL
);
CREATE INDEX ON menu_items ("storeId");
CREATE INDEX ON menu_items ("categoryId");
CREATE INDEX ON menu_items ("backOnSaleAt") WHERE "backOnSaleAt" IS NOT NULL;

-- Lets the refusal of a stale cart name a dish that is gone.
CREATE TABLE deleted_dishes (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  name text NOT NULL,
  "createdAt" timestamptz NOT NULL
);

-- Orders

CREATE TABLE dining_tables (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  name text NOT NULL,
  code text NOT NULL,
  party json,
  version int NOT NULL
);
CREATE INDEX ON dining_tables ("storeId");
CREATE INDEX ON dining_tables (code);

-- An order copies what it needs from dishes, tables and customers, and outlives them.
CREATE TABLE orders (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  number text NOT NULL,
  date date NOT NULL,
  channel text NOT NULL,
  "table" text,
  "tableId" uuid,
  round int,
  "ticketId" uuid,
  "customerId" uuid,
  "customerName" text,
  "customerPushToken" text,
  "deliveryAddress" text,
  note text NOT NULL,
  lines json NOT NULL,
  "removedLines" json NOT NULL,
  "totalCents" bigint NOT NULL CHECK ("totalCents" >= 0),
  state text NOT NULL,
  history json NOT NULL,
  "pickupCode" text NOT NULL,
  "cancelReason" text,
  "writeOffReason" text,
  "createdAt" timestamptz NOT NULL,
  "archivedAt" timestamptz,
  version int NOT NULL
);
CREATE UNIQUE INDEX orders_by_number ON orders ("storeId", date, (number::int));
CREATE INDEX orders_open ON orders ("storeId", id) WHERE "archivedAt" IS NULL;
CREATE INDEX orders_new ON orders ("createdAt") WHERE state = 'new';
CREATE INDEX orders_at_table ON orders ("tableId", round)
  WHERE "archivedAt" IS NULL AND "tableId" IS NOT NULL;
CREATE INDEX orders_of_ticket ON orders ("ticketId") WHERE "ticketId" IS NOT NULL;
CREATE INDEX orders_archived ON orders ("storeId", "archivedAt", id) WHERE "archivedAt" IS NOT NULL;

-- Orders go only with their store. A foreign key to them would add a query for each one deleted.
CREATE TABLE order_reminders (
  "orderId" uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  count int NOT NULL,
  "lastAt" timestamptz NOT NULL
);

-- The queue

CREATE TABLE queue_tickets (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  date date NOT NULL,
  hour int NOT NULL,
  number int NOT NULL,
  "partySize" int NOT NULL,
  name text,
  "customerId" uuid,
  "customerPushToken" text,
  state text NOT NULL,
  "skipReason" text,
  "notifiedNear" boolean NOT NULL,
  calls int NOT NULL,
  "quotedWaitMinutes" int,
  "tableId" uuid,
  "table" text,
  "spendCents" int CHECK ("spendCents" IS NULL OR ("spendCents" >= 0 AND state = 'served')),
  "spendHistory" json NOT NULL,
  "takenAt" timestamptz NOT NULL,
  "firstCalledAt" timestamptz,
  "calledAt" timestamptz,
  "closedAt" timestamptz,
  version int NOT NULL,
  UNIQUE ("storeId", date, number)
);
CREATE INDEX tickets_in_line ON queue_tickets ("storeId") WHERE "closedAt" IS NULL;
CREATE INDEX tickets_closed ON queue_tickets ("storeId", "closedAt") WHERE "closedAt" IS NOT NULL;
CREATE INDEX tickets_called ON queue_tickets ("storeId", "firstCalledAt")
  WHERE "firstCalledAt" IS NOT NULL;

-- A day's tickets, summed in the transaction that changes one. Reports read only these.
CREATE TABLE queue_days (
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  date date NOT NULL,
  tally json NOT NULL,
  PRIMARY KEY ("storeId", date)
);

CREATE TABLE displays (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  name text NOT NULL,
  "createdAt" timestamptz NOT NULL,
  version int NOT NULL
);

CREATE TABLE display_tokens (
  "tokenHash" text PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  "displayId" uuid NOT NULL REFERENCES displays ON DELETE CASCADE
);

-- Reservations and announcements

CREATE TABLE reservations (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  "customerId" uuid NOT NULL,
  name text NOT NULL,
  "partySize" int NOT NULL,
  at timestamptz NOT NULL,
  state text NOT NULL,
  note text NOT NULL,
  version int NOT NULL
);
CREATE INDEX ON reservations ("storeId", at, id);

CREATE TABLE announcements (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  title text NOT NULL,
  body text NOT NULL,
  "photoUrl" text,
  "startsOn" date NOT NULL,
  "endsOn" date,
  published boolean NOT NULL,
  "sentAt" timestamptz,
  version int NOT NULL
);
CREATE INDEX ON announcements ("storeId");
CREATE INDEX ON announcements ("startsOn") WHERE published AND "sentAt" IS NULL;

CREATE TABLE subscriptions (
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  "customerId" uuid NOT NULL REFERENCES customers ON DELETE CASCADE,
  PRIMARY KEY ("storeId", "customerId")
);
CREATE INDEX ON subscriptions ("customerId");

-- Delivery

-- Pushes and mail, written with the change that causes them. A row is owed while it has "dueAt";
-- afterwards it stays a while as the customer's inbox.
CREATE TABLE outbox (
  id uuid PRIMARY KEY,
  "storeId" uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  medium text NOT NULL,
  address text NOT NULL,
  "exceptSessionId" uuid,
  title text NOT NULL,
  body text NOT NULL,
  data json,
  urgent boolean NOT NULL,
  "createdAt" timestamptz NOT NULL,
  "expiresAt" timestamptz NOT NULL,
  "dueAt" timestamptz
);
CREATE INDEX outbox_inbox ON outbox (address, id);
CREATE INDEX outbox_owed ON outbox (medium, urgent DESC, id) WHERE "dueAt" IS NOT NULL;

CREATE TABLE idempotency_keys (
  "keyHash" text PRIMARY KEY,
  "storeId" uuid REFERENCES stores ON DELETE CASCADE,
  "bodyHash" text NOT NULL,
  response json NOT NULL,
  "createdAt" timestamptz NOT NULL
);

-- A connection sees the stores listed in roq.scope, or every store for 'all', and none when it is
-- unset. FORCE holds the tables' owner to that too.
DO $$
DECLARE
  guarded record;
BEGIN
  FOR guarded IN
    SELECT table_name, column_name FROM information_schema.columns
    WHERE table_schema = 'public'
      AND (column_name = 'storeId' OR (table_name = 'stores' AND column_name = 'id'))
  LOOP
    EXECUTE format(
      $policy$
        ALTER TABLE %1$I ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY;
        CREATE POLICY own_store ON %1$I USING (
          CASE WHEN (SELECT current_setting('roq.scope', true) = 'all') THEN true
          ELSE %2$I = ANY ((SELECT string_to_array(current_setting('roq.scope', true), ','))::uuid[])
          END
        )
      $policy$,
      guarded.table_name, guarded.column_name
    );
  END LOOP;
END $$;
