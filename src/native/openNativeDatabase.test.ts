import { openNativeDatabase } from './openNativeDatabase';

const mockSqlite = { open: jest.fn(), close: jest.fn(), execute: jest.fn() };

// Only the native object is replaced, so the library's own connection rules apply.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      init() {},
      open: (...args) => mockSqlite.open(...args),
      close: (...args) => mockSqlite.close(...args),
      execute: (...args) => mockSqlite.execute(...args),
    }),
  },
}));

let database;

beforeEach(async () => {
  jest.clearAllMocks();
  mockSqlite.execute.mockReturnValue({ results: [{ id: 'a' }] });
  database = await openNativeDatabase();
});

afterEach(() => database.close());

test('an app that mounts again in the same runtime can open the database', async () => {
  const reopenedDatabase = await openNativeDatabase();

  expect(reopenedDatabase.execute('SELECT id FROM projects')).toEqual([{ id: 'a' }]);
});

test('a closed database is opened anew', async () => {
  database.close();
  database = await openNativeDatabase();

  expect(mockSqlite.open).toHaveBeenCalledTimes(2);
});

test('a blob is bound without the bytes outside its view', () => {
  database.execute('INSERT INTO layers VALUES (?)', [Uint8Array.of(1, 2, 3, 4).subarray(1, 3)]);

  const [, , [blob]] = mockSqlite.execute.mock.lastCall;
  expect(new Uint8Array(blob)).toEqual(Uint8Array.of(2, 3));
});

test('a blob is read as a Uint8Array', () => {
  mockSqlite.execute.mockReturnValue({ results: [{ blob: Uint8Array.of(1, 2).buffer }] });

  expect(database.execute('SELECT blob FROM layers')).toEqual([{ blob: Uint8Array.of(1, 2) }]);
});
