import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNativeStorage } from '../../src/adapters/createNativeStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('headroom');
const storage = createNativeStorage();

beforeEach(() => storage.clear());

it('reads from the database named headroom', async () => {
  await database.setItem('manifest', '{}');

  expect(await storage.load('manifest')).toBe('{}');
});

it('returns null for a missing key in a batch', async () => {
  await storage.save('dies', '[]');

  expect(await storage.getMany(['dies', 'notes'])).toEqual({
    dies: '[]',
    notes: null,
  });
});

it('writes a batch in one native call', async () => {
  const setMany = jest.spyOn(database, 'setMany');

  await storage.setMany({ dies: '[1]', notes: '[2]' });

  expect(setMany.mock.calls).toEqual([[{ dies: '[1]', notes: '[2]' }]]);
});

it('removes only the given keys', async () => {
  await storage.setMany({ dies: '[1]', notes: '[2]' });

  await storage.removeMany(['dies']);

  expect(await storage.getAllKeys()).toEqual(['notes']);
});
