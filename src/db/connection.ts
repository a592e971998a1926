export type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** An entity as SQLite returns it, with 0 or 1 for each boolean. */
export type StoredRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key];
};

/** Runs a statement that always returns a row, such as an aggregate or `INSERT ... RETURNING`. */
export async function getRequiredRow<Row>(
  connection: Connection,
  sql: string,
  parameters: SqlValue[],
): Promise<Row> {
  const row = await connection.getFirstAsync<Row>(sql, parameters);
  if (row === null) throw new Error(`Expected one row, received none, from: ${sql}`);
  return row;
}
