import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildDesign } from '../../test/pumps';
import { openWell, pressButton, renderApp } from '../../test/renderApp';
import { applyOnServer, seedWell, startApiServer } from '../../test/testPhone';

async function openLockedSizing(role = 'owner') {
  const server = await startApiServer();
  server.handlers.listBrands = () => [{ name: 'Bluestem', modelCount: 1, revision: '1' }];
  server.handlers.listStores = () => ['sandbox'];
  applyOnServer(server, 'saveSizingRun', {
    ...buildDesign(),
    wellId: seedWell(server).wellId,
    chosenModel: {
      id: 'B10',
      brand: 'Bluestem',
      model: 'B10',
      hp: 1,
      headFt: 290,
      deliveredGpm: 11,
    },
  });
  const platform = await renderApp(server, server.addMember(role));
  await openWell();
  await pressButton(/Bluestem · B10/);
  return platform;
}

test("a saved sizing of a locked brand offers the brand's subscription", async () => {
  await openLockedSizing();

  await pressButton(/Unlock Bluestem to see/);

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('a mechanic is not offered a subscription', async () => {
  await openLockedSizing('mechanic');

  await screen.findByText(/Unlock Bluestem to see/);

  expect(screen.queryByRole('button', { name: /Unlock Bluestem/ })).toBeNull();
});

test.each([
  ['Terms of use', 'terms'],
  ['Privacy policy', 'privacy'],
])("the Unlock sheet's %s link opens the configured address", async (name, page) => {
  const openedUrls = [];
  jest.spyOn(Linking, 'openURL').mockImplementation(async url => openedUrls.push(url));
  const { legalUrls } = await openLockedSizing();
  await pressButton(/Unlock Bluestem to see/);

  fireEvent.press(await screen.findByRole('link', { name }));

  expect(openedUrls).toEqual([legalUrls[page]]);
});
