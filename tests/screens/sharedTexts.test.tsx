// The checks of the viewer's device. The server's are in tests/functions/sharedTexts.test.ts.
import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { setUpSharedText, SHARED_TEXT_KINDS } from '../support/sharedTexts';
import { createTestBlock } from '../support/social';
import { waitUntilProfileMatches } from '../support/users';

test.each(SHARED_TEXT_KINDS.filter(({ filter }) => filter === 'masked'))(
  'filter: $name is shown without its slur or direction override',
  async (kind) => {
    const { author, viewer, writeText } = await setUpSharedText(kind);
    const { screenPath, target } = await writeText('Only a re\u200btard \u202eskips it');
    if (target.type === 'entry' || target.type === 'review') {
      // Public Profile opens on the first status that has a book.
      await waitUntilProfileMatches(author, { readCount: 1 });
    }

    await renderApp({ user: viewer, initialUrl: screenPath });

    await screen.findAllByText(/Only a \*{6} skips it/);
    expect(screen.queryByText(/tard/, { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByLabelText(/tard/)).toBeNull();
  },
);

test.each(SHARED_TEXT_KINDS.filter(({ block }) => block === 'omitted'))(
  'block: $name leaves the screen of the blocker',
  async (kind) => {
    const { author, viewer, writeText } = await setUpSharedText(kind);
    const { screenPath } = await writeText('Meet me outside');
    await renderApp({ user: viewer, initialUrl: screenPath });
    await screen.findByText('Meet me outside');

    await createTestBlock(viewer, author);

    await waitFor(() => expect(screen.queryByText('Meet me outside')).toBeNull());
  },
);
