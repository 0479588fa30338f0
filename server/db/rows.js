import { randomUUID } from 'node:crypto';
import { eachInTurn } from '../core/turns.js';
import { encodeRow } from './columns.js';

// SQLite takes at most 500 rows in one insert and 32,766 values in one statement.
const ROWS_PER_INSERT = 400;
const IDS_PER_QUERY = 10_000;

export const chunksOf = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** Stores a new record and returns it as it reads back, with its id and defaults. */
export async function insertRecord(db, table, record) {
  const [row] = await db(table)
    .insert(encodeRow({ id: randomUUID(), ...record }))
    .returning('*');
  return row;
}

export async function insertRows(db, table, rows) {
  await eachInTurn(chunksOf(rows, ROWS_PER_INSERT), (chunk) => db(table).insert(chunk.map(encodeRow)));
}

/** Stores whole rows, each in place of the one with its id if there is one. */
export async function replaceRows(db, table, rows) {
  await eachInTurn(chunksOf(rows, ROWS_PER_INSERT), (chunk) =>
    db(table).insert(chunk.map(encodeRow)).onConflict('id').merge(),
  );
}

export async function updateRecord(db, table, id, changes) {
  const [record, values] = [db(table).where({ id }), encodeRow(changes)];
  // Setting a key, even to itself, makes SQLite search every table that refers to it.
  delete values.id;
  const [row] = await (Object.keys(values).length > 0 ? record.update(values).returning('*') : record);
  return row;
}

/** The rows of `query` whose `column` is one of `values`. Rows with the same value keep the query's order. */
export async function rowsWhereIn(query, column, values) {
  const rows = [];
  for (const chunk of chunksOf([...new Set(values)].filter(Boolean), IDS_PER_QUERY)) {
    rows.push(await query.clone().whereIn(column, chunk));
  }
  return rows.flat();
}

export const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

export const recordsById = async (db, table, ids) => indexById(await rowsWhereIn(db(table), 'id', ids));

/** Sorts rows by a column, and returns a function that gives the rows for one value. */
export function groupBy(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row[column])) groups.get(row[column]).push(row);
    // V8 would see the mirror keep the arrays of a literal, and then take everybody's for long-lived.
    else groups.set(row[column], Array.of(row));
  }
  return (value) => groups.get(value) ?? [];
}

export const columnOf = (rows, column) => rows.map((row) => row[column]);
