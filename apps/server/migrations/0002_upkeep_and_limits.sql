-- Gives a table with a "storeId" the row-level security that the first release's tables have.
CREATE FUNCTION restrict_to_own_store(guarded regclass) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    $policy$
      ALTER TABLE %1$s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY;
      CREATE POLICY own_store ON %1$s USING (
        CASE WHEN (SELECT current_setting('roq.scope', true) = 'all') THEN true
        ELSE "storeId" = ANY ((SELECT string_to_array(current_setting('roq.scope', true), ','))::uuid[])
        END
      )
    $policy$,
    guarded
  );
END $$;

ALTER TABLE stores ALTER revision SET DEFAULT 0, ALTER "ownerWasMailed" SET DEFAULT false;

-- The time in a store's newest ids. It only ever rises, whatever the server's clock does.
ALTER TABLE stores ADD "idClock" bigint NOT NULL DEFAULT 0;
UPDATE stores SET "idClock" = extract(epoch FROM now()) * 1000;

-- A deleted store is gone for its users at once, and its rows go in steps.
ALTER TABLE stores ADD "deletedAt" timestamptz, ADD "emptiedAt" timestamptz;
CREATE INDEX ON stores ("emptiedAt") WHERE "emptiedAt" IS NOT NULL;
CREATE INDEX ON stores ("deletedAt") WHERE "deletedAt" IS NOT NULL;

-- For finding all of a store's rows.
CREATE INDEX ON deleted_dishes ("storeId");
CREATE INDEX ON order_reminders ("storeId");
CREATE INDEX ON displays ("storeId");
CREATE INDEX ON display_tokens ("storeId");
CREATE INDEX ON display_tokens ("displayId");
CREATE INDEX ON outbox ("storeId");
CREATE INDEX ON idempotency_keys ("storeId");

-- For pruning.
CREATE INDEX ON sessions ("lastUsedAt");
CREATE INDEX ON customers ("lastUsedAt");
CREATE INDEX ON sign_in_codes ("createdAt");
CREATE INDEX ON passkey_challenges ("createdAt");
CREATE INDEX ON idempotency_keys ("createdAt");
CREATE INDEX ON outbox ("createdAt");
CREATE INDEX ON deleted_dishes ("createdAt");
CREATE INDEX ON invites ("expiresAt");
