import type pg from 'pg';

export const APP_ROLE = 'roq_app';

/**
 * Row-level security binds neither a superuser nor a BYPASSRLS login. For those, this prepares a
 * role that it does bind, and answers true: connections must then switch to it.
 */
export async function prepareAppRole(client: pg.ClientBase): Promise<boolean> {
  const { rowCount } = await client.query(
    'SELECT FROM pg_roles WHERE rolname = current_user AND (rolsuper OR rolbypassrls)',
  );
  if (rowCount === 0) return false;

  // Roles belong to the cluster, so a server on another database may be creating it right now.
  await client.query(`
    DO $$ BEGIN
      IF to_regrole('${APP_ROLE}') IS NULL THEN CREATE ROLE ${APP_ROLE} NOLOGIN; END IF;
      IF NOT pg_has_role('${APP_ROLE}', 'MEMBER') THEN GRANT ${APP_ROLE} TO current_user; END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END $$;
    GRANT USAGE ON SCHEMA public TO ${APP_ROLE};
    GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO ${APP_ROLE};
    GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO ${APP_ROLE}`);
  return true;
}
