import { waitFor } from '@testing-library/react-native';
import { DomainError } from '../../domain/errors';
import { queueUpload } from '../../store/uploads/actions';
import { openPhone, startApiServer } from '../../test/testPhone';

let server;
let phone;

beforeEach(async () => {
  server = await startApiServer();
  server.handlers.uploadFile = () => undefined;
  phone = await openPhone(server);
});

function waitForUpload(expectedUpload) {
  return waitFor(() => expect(phone.getState().uploads.items).toMatchObject([expectedUpload]));
}

test('an image queued offline is uploaded after a restart', async () => {
  server.fault = 'unreachable';
  const fileId = await phone.store.dispatch(queueUpload('file:///tmp/logo.jpg'));

  phone.store.close();
  server.fault = null;
  await phone.restart();

  await waitForUpload({ fileId, status: 'uploaded' });
});

test('a refused image stays on the phone with the reason', async () => {
  server.handlers.uploadFile = () => {
    throw new DomainError('unsupported_image');
  };

  const fileId = await phone.store.dispatch(queueUpload('file:///tmp/logo.jpg'));

  await waitForUpload({ status: 'rejected', error: { code: 'unsupported_image' } });
  expect(phone.platform.localFiles.getUploadPart(fileId)).not.toBeNull();
});
