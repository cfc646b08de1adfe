import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createStoredUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

test("Download my data shares one JSON file with the user's account", async () => {
  const user = await createStoredUser();
  const app = await renderApp({ user, initialUrl: '/settings' });

  await pressByLabel('Download my data');

  const file = await waitUntil(() => app.files.sharedFiles[0]);
  expect(file.name).toMatch(/^inkgrove-data-.+\.json$/);
  expect(JSON.parse(file.text).users).toMatchObject([{ handle: user.handle }]);
});
