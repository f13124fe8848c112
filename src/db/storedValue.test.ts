import {z} from 'zod';
import {FakeKeyValueStorage} from '../../test/fakes/fakeSystem';
import {NewerStorageVersionError} from './migrate';
import {defineStoredValue} from './storedValue';

const storedCount = defineStoredValue('count', 1, z.number());

test('a written value is read back', async () => {
  const storage = new FakeKeyValueStorage();
  await storedCount.write(storage, 3);

  expect(await storedCount.read(storage)).toBe(3);
});

test.each(['{"version":1,"val', '{"version":1,"value":"three"}', 'null'])(
  'the corrupt text %s reads as null and is kept',
  async text => {
    const storage = new FakeKeyValueStorage();
    await storage.setItem('count', text);

    expect(await storedCount.read(storage)).toBeNull();
    expect(await storage.getItem('count.corrupt')).toBe(text);
  },
);

test('a value from a newer version is refused', async () => {
  const storage = new FakeKeyValueStorage();
  await defineStoredValue('count', 2, z.string()).write(storage, 'three');

  await expect(storedCount.read(storage)).rejects.toThrow(
    NewerStorageVersionError,
  );
});
