import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { sendChatMessage } from '../support/browser/sendChatMessage';
import { createUniqueId } from '../support/factories';

test('a reader who imported a book talks in its room with one who typed it', async ({
  openApp,
}) => {
  const title = createUniqueId('The Salt Ledger of ');
  const importer = await openApp();
  const typist = await openApp();

  await test.step('import a library with a book that no catalog has', async () => {
    await clickButton(importer, 'Continue anonymously');
    await importer.getByRole('tab', { name: 'My List' }).click();
    await clickButton(importer, /^Import/);
    const fileChooser = importer.waitForEvent('filechooser');
    await clickButton(importer, /^Choose a .*file$/);
    const csv = `Title,Author,Exclusive Shelf\n"${title} (Tides, #2)",Ana M. Reyes,currently-reading`;
    await (
      await fileChooser
    ).setFiles({
      name: 'library.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(csv),
    });
    await clickButton(importer, 'Import 1 book');
    await clickButton(importer, 'Go to My List');
  });

  await test.step('open its room with one tap, and write', async () => {
    await importer
      .getByRole('button', { name: new RegExp(`^${title} by`) })
      .last()
      .click();
    await clickButton(importer, `${title} room`);
    await clickButton(importer, 'Join room');
    await sendChatMessage(importer, 'Is anyone else reading this?');
  });

  await test.step('a second reader types the book by hand', async () => {
    await clickButton(typist, 'Continue anonymously');
    await typist.getByRole('tab', { name: 'My List' }).click();
    await typist.getByRole('button', { name: 'Add book' }).last().click();
    await clickButton(typist, 'Not in catalog');
    await typist.getByRole('textbox', { name: 'Title' }).fill(title.toLowerCase());
    await typist.getByRole('textbox', { name: 'Author' }).fill('ana reyes');
    await typist.getByRole('tab', { name: 'Reading', exact: true }).click();
    await expectNoSeriousAxeViolations(typist);
    await clickButton(typist, 'Add to Reading');
  });

  await test.step('both are in one room', async () => {
    await typist
      .getByRole('button', { name: new RegExp(`^${title} by`) })
      .last()
      .click();
    await clickButton(typist, `${title} room`);
    await expect(typist.getByText('Is anyone else reading this?')).toBeVisible();
    await clickButton(typist, 'Join room');
    await sendChatMessage(typist, 'I am, on chapter one.');

    await expect(importer.getByText('I am, on chapter one.')).toBeVisible();
  });

  await test.step('the importer still has one copy', async () => {
    await importer.goto('/list');
    await expect(importer.getByRole('tab', { name: 'Reading 1' })).toBeVisible();
  });
});
