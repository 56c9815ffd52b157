import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openTab, pressButton, renderApp } from '../../test/renderApp';
import { startApiServer } from '../../test/testPhone';

async function saveBlankCustomer() {
  await renderApp(await startApiServer());
  await openTab('Customers');
  await pressButton('Add customer');
  await pressButton(/^Save/);
}

test('a field error is spoken, and becomes the hint of its field', async () => {
  const spokenTexts = [];
  jest
    .spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
    .mockImplementation(text => spokenTexts.push(text));

  await saveBlankCustomer();

  expect((await screen.findAllByHintText('Fill this in.'))[0]).toHaveDisplayValue('');
  await waitFor(() => expect(spokenTexts).toContain('Fill this in.'));
});
