import { drizzle } from 'drizzle-orm/expo-sqlite';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createFinalizingClient } from './finalizing-client';

jest.mock('expo-sqlite', () => ({}));

const notes = sqliteTable('notes', { id: text() });

function createDatabase(execute: () => object) {
  const finalizeSync = jest.fn();
  const connection = {
    prepareSync: () => ({
      executeSync: execute,
      executeForRawResultSync: execute,
      finalizeSync,
    }),
  };
  return {
    database: drizzle(createFinalizingClient(connection)),
    finalizeSync,
  };
}

const returnTwoRows = () => ({ getAllSync: () => [['a'], ['b']] });

test('a query returns the rows of its statement', () => {
  const { database } = createDatabase(returnTwoRows);

  expect(database.select().from(notes).all()).toEqual([
    { id: 'a' },
    { id: 'b' },
  ]);
});

test('a transaction finalizes its BEGIN, its query and its COMMIT', () => {
  const { database, finalizeSync } = createDatabase(returnTwoRows);

  database.transaction(() => database.select().from(notes).all());

  expect(finalizeSync).toHaveBeenCalledTimes(3);
});

test('a statement that throws is finalized', () => {
  const { database, finalizeSync } = createDatabase(() => {
    throw new Error('database or disk is full');
  });

  expect(() => database.delete(notes).run()).toThrow('disk is full');
  expect(finalizeSync).toHaveBeenCalledTimes(1);
});
