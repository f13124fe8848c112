import {createTestServices} from '../../../test/createTestServices';
import {shareRecapFile} from './shareRecapFile';

function share(services) {
  return shareRecapFile(
    {format: 'mp4', base64Chunks: ['AQID', 'BA==']},
    'Recap',
  )(null, null, {services});
}

test('shares the decoded chunks in order', async () => {
  const services = await createTestServices();

  await share(services);

  expect(services.files.sharedFiles).toEqual([
    {
      fileName: 'Recap.mp4',
      mimeType: 'video/mp4',
      chunks: [Uint8Array.of(1, 2, 3), Uint8Array.of(4)],
    },
  ]);
});

test('a failed write removes the file and shares nothing', async () => {
  const services = await createTestServices();
  const file = await services.files.createTemporaryFile(
    'Recap.mp4',
    'video/mp4',
  );
  jest.spyOn(services.files, 'createTemporaryFile').mockResolvedValue({
    ...file,
    append: () => Promise.reject(new Error('ENOSPC')),
  });

  expect(await share(services)).toBe(false);
  expect([
    services.files.temporaryFiles.size,
    services.files.sharedFiles.length,
  ]).toEqual([0, 0]);
});
