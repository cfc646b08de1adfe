import { fireEvent, screen } from '@testing-library/react-native';

import { adminFirestore } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { renderApp } from '../support/renderApp';

test('saving with an empty title is blocked with "Title required"', async () => {
  const user = await createTestUser();
  const app = await renderApp({ user, initialUrl: '/books/new' });
  fireEvent.changeText(await screen.findByLabelText('Author'), 'Sabahattin Ali');

  fireEvent.press(screen.getByRole('button', { name: 'Add to Want to read' }));

  expect(await screen.findByText('Title required')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/books/new');
  expect(screen.getByLabelText('Author')).toHaveDisplayValue('Sabahattin Ali');
  const books = await adminFirestore.collection('books').where('createdBy', '==', user.uid).get();
  expect(books.size).toBe(0);
});
