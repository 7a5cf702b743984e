/** The ports differ from those of `npm run dev`, so that both can run at once. */
export const API_PORT = 18080;
export const PREVIEW_PORT = 18081;

export const API_BASE_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_ORIGIN = `http://127.0.0.1:${PREVIEW_PORT}`;

const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

/** The database persists between runs, so each test signs in with an address of its own. */
export function getDatabaseUrl(): string {
  const databaseUrl = new URL(ADMIN_DATABASE_URL);
  // One database for each role, because a role cannot use the tables that another role created.
  databaseUrl.pathname = `/regulars_e2e_${databaseUrl.username}`;
  return databaseUrl.href;
}
