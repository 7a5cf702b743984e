import { openDatabaseConnection } from './database-connection.adapter';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const mockDatabase = { execAsync: jest.fn(), prepareAsync: async () => mockStatement };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockDatabase }));

describe('openDatabaseConnection', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    mockStatement.executeForRawResultAsync.mockImplementation(async (parameters) => ({
      getAllAsync: async () => [parameters],
    }));
  });

  it('sets a busy timeout and write-ahead logging', async () => {
    await openDatabaseConnection();

    expect(mockDatabase.execAsync).toHaveBeenCalledWith(
      'pragma busy_timeout = 5000; pragma journal_mode = wal',
    );
  });

  it('binds the parameters and returns positional rows', async () => {
    const connection = await openDatabaseConnection();

    expect(await connection.executeStatement('select ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
  });

  it('finalizes the statement', async () => {
    const connection = await openDatabaseConnection();

    await connection.executeStatement('select 1', []);

    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  it("rejects with the statement's error when finalizing also fails", async () => {
    const connection = await openDatabaseConnection();
    mockStatement.executeForRawResultAsync.mockRejectedValueOnce(new Error('constraint failed'));
    mockStatement.finalizeAsync.mockRejectedValueOnce(new Error('finalize failed'));

    await expect(connection.executeStatement('delete from clients', [])).rejects.toThrow(
      'constraint failed',
    );
  });
});
