import { MAX_READ_BYTES, PhoneStorage } from '../support/PhoneStorage';

test('a value above 2 MB is written and then cannot be read', async () => {
  const storage = new PhoneStorage();
  await storage.setItem('key', 'x'.repeat(MAX_READ_BYTES + 1));

  await expect(storage.getItem('key')).rejects.toThrow('Row too big');
});

test('a write past the capacity rejects', async () => {
  const storage = new PhoneStorage();
  storage.limitFreeSpace(3);

  await expect(storage.setItem('key', 'four')).rejects.toThrow('full');
});

test('multiSet can stop between keys', async () => {
  const storage = new PhoneStorage();
  storage.injectFault('crash', 1);

  await expect(
    storage.multiSet([
      ['a', '1'],
      ['b', '2'],
    ]),
  ).rejects.toThrow();

  expect(storage.listKeys('')).toEqual(['a']);
});

test('a value that shrinks to inline size can vanish', async () => {
  const storage = new PhoneStorage(new Map([['key', 'x'.repeat(1025)]]));
  storage.injectFault('crash', 1);

  await expect(storage.setItem('key', 'short')).rejects.toThrow();

  expect(await storage.restart().getItem('key')).toBeNull();
});

test('a failed read turns into null', async () => {
  const storage = new PhoneStorage(new Map([['key', 'value']]));
  storage.failNextRead('key');

  await expect(storage.getItem('key')).rejects.toThrow();

  expect(await storage.getItem('key')).toBeNull();
});

test('a write can reject after it took effect', async () => {
  const storage = new PhoneStorage();
  storage.injectFault('rejectAfterEffect');

  await expect(storage.setItem('key', 'value')).rejects.toThrow();

  expect(await storage.getItem('key')).toBe('value');
});
