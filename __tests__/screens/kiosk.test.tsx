import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { createSignedInPlatform, startApiServer } from '../../test/testPhone';

test('an invite link that starts the app does not leave kiosk mode', async () => {
  const server = await startApiServer();
  const roster = { companyName: 'Test Wells', timeZone: 'America/Chicago', members: [] };
  server.handlers.syncKiosk = () => ({ recordedIds: [], roster });
  const platform = await createSignedInPlatform(server, {
    token: server.addMember('owner').token,
    account: null,
    kioskCompanyId: server.companyId,
  });
  Linking.getInitialURL.mockResolvedValue('wellhead://join/AAAA-1111-AAAA');

  render(<App platform={platform} />);

  expect(await screen.findByText('Tap your name')).toBeOnTheScreen();
});
