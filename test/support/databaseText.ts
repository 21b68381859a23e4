/** Returns every row of every table as text, with bytea columns decoded. */
export async function dumpDatabaseText(server) {
  const tables = await server.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rowTexts = [];
  for (const { tablename } of tables) {
    const rows = await server.query(`select * from "${tablename}"`);
    for (const row of rows)
      rowTexts.push(
        JSON.stringify(
          Object.values(row).map((value) => (Buffer.isBuffer(value) ? value.toString() : value)),
        ),
      );
  }
  return rowTexts.join('\n');
}
