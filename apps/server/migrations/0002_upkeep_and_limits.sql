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
