import axios from 'axios';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {createFakeClock} from './clock';
import {createFakeDevice} from './device';

test('devices do not share storage', async () => {
  await createFakeDevice().storage.setItem('key', 'value');

  expect(await createFakeDevice().storage.getItem('key')).toBeNull();
});

test('an injected write failure leaves every entry unchanged', async () => {
  const {storage} = createFakeDevice();
  storage.failWrite = keys => keys.includes('second');

  await expect(storage.setMany({first: '1', second: '2'})).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect(await storage.getAllKeys()).toEqual([]);
});

test('computeSha256 returns the digest of the content', async () => {
  const {files} = createFakeDevice();
  await files.writeBytes('documents/abc.txt', Buffer.from('abc'));

  expect(await files.computeSha256('documents/abc.txt')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('axios uploads a stored file as a multipart part', async () => {
  const server = createServer(async (request, response) => {
    response.end(`${request.headers['content-type']}\n${await text(request)}`);
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const {files} = createFakeDevice();
  await files.writeBytes('documents/photos/1.jpg', Buffer.from('content'));
  const formData = new FormData();
  await files.appendToFormData(formData, 'file', 'documents/photos/1.jpg', 'image/jpeg');

  const {data} = await axios
    .post(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, formData, {
      headers: {'Content-Type': 'multipart/form-data'},
    })
    .finally(() => server.close());

  expect(data).toMatch(/boundary=.*filename="1.jpg".*image\/jpeg\s+content/s);
});

test('the clock runs only the timers that are due', async () => {
  const clock = createFakeClock();
  const firedTimers: string[] = [];
  clock.setTimer(() => firedTimers.push('late'), 2000);
  clock.setTimer(() => firedTimers.push('early'), 1000);

  await clock.advance(1500);

  expect(firedTimers).toEqual(['early']);
});
