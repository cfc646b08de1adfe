import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_COVER_BASE64 } from '../../dev/fakes/FakeCoverService';
import { createTestUser } from '../support/createTestUser';
import { createUniqueId } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('a custom book appears under Want to read with its cover, and stars become 1', async () => {
  const title = createUniqueId('Zine');
  await renderApp({ user: await createTestUser(), initialUrl: '/list' });
  await screen.findByText('Add your first book.');
  fireEvent.press(screen.getByText('Add book'));
  fireEvent.changeText(await screen.findByLabelText('Search by title or author'), title);
  await screen.findByText('No books found');

  fireEvent.press(screen.getByRole('button', { name: 'Not in catalog' }));
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(title);
  fireEvent.changeText(screen.getByLabelText('Author'), 'Mara Ellison');
  fireEvent.press(screen.getByRole('button', { name: 'Add a cover' }));
  await screen.findByLabelText('Remove cover');
  fireEvent.press(screen.getByRole('button', { name: 'Add to Want to read' }));

  await screen.findByText(title);
  expect(screen.getByRole('tab', { name: 'Want to read 1' })).toBeSelected();
  expect(await screen.findByLabelText(`Cover of ${title}`)).toHaveProp('source', {
    uri: `data:image/jpeg;base64,${SAMPLE_COVER_BASE64}`,
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  expect(await screen.findByLabelText('Level 1, 1 star')).toBeOnTheScreen();
});
