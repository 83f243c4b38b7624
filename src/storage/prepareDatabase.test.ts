import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { prepareDatabase } from './prepareDatabase';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"];

async function openDatabaseAtVersion1() {
  const database = await (await createFakeDevice()).openDatabase();
  prepareDatabase(database, [CREATE_NOTES]);
  return database;
}

test('applies only the migrations that are pending', async () => {
  const database = await openDatabaseAtVersion1();
  prepareDatabase(database, [CREATE_NOTES, ['ALTER TABLE notes ADD rank INTEGER DEFAULT 7']]);
  expect(database.execute('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 7 }]);
});

test('rolls back a migration that fails part-way', async () => {
  const database = await openDatabaseAtVersion1();
  expect(() => prepareDatabase(database, [CREATE_NOTES, ['DELETE FROM notes', 'NOT SQL']])).toThrow(
    'syntax error',
  );
  expect(database.execute('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
  expect(database.execute('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('refuses a database that a newer release wrote', async () => {
  const database = await openDatabaseAtVersion1();
  expect(() => prepareDatabase(database, [])).toThrow('version 1 is newer');
});
