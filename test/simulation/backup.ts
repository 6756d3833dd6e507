const TABLES = ['vehicles', 'bookings', 'shifts', 'income_lines', 'expense_lines'];

/** Copies one user's rows, and returns a function that restores them as an operator would. */
export async function backUpUser({ runSql }, userId) {
  const [user] = await runSql('select change_counter from users where id = $1', [userId]);
  const rowsByTable = new Map();
  for (const table of TABLES) {
    const query = `select json_agg(t)::text as rows from ${table} t where user_id = $1`;
    rowsByTable.set(table, (await runSql(query, [userId]))[0].rows);
  }

  return async function restoreBackup() {
    for (const [table, rows] of rowsByTable) {
      await runSql(`delete from ${table} where user_id = $1`, [userId]);
      await runSql(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [rows],
      );
    }
    await runSql('update users set change_counter = $2 where id = $1', [
      userId,
      user.change_counter,
    ]);
    await runSql('update database_epoch set epoch = gen_random_uuid()');
  };
}
