import pg from 'pg';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Creates the database of `databaseUrl`, empty or as a copy of the one named `templateName`. */
export async function createPostgresDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const template = pg.escapeIdentifier(templateName);
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `create database ${name} template ${template} encoding 'UTF8'`,
  );
}

export async function dropPostgresDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${name}`,
  );
}

export async function createPostgresDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_SQLSTATE)
      throw error;
    await createPostgresDatabase(databaseUrl);
  }
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
