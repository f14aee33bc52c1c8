/** Returns every row of every table as text, by table name. */
export async function dumpTables(pool): Promise<Record<string, string>> {
  const { rows: tables } = await pool.query(`
    SELECT tablename, format('%I.%I', schemaname, tablename) AS identifier FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND tablename <> 'spatial_ref_sys'`);
  const textByTable = {};
  for (const { tablename, identifier } of tables) {
    const { rows } = await pool.query(`SELECT stored::text FROM ${identifier} AS stored`);
    textByTable[tablename] = rows.map((row) => row.stored).join('\n');
  }
  return textByTable;
}

export function findTablesContaining(textByTable: Record<string, string>, value: string) {
  return Object.keys(textByTable)
    .filter((table) => textByTable[table].includes(value))
    .sort();
}
