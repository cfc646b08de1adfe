import { renderMail } from './renderMail';

const MARKUP = '"><img src=x>';

test('renderMail escapes every value in the HTML, and keeps it as it is in the text', () => {
  const { html, text } = renderMail({
    subject: MARKUP,
    heading: MARKUP,
    code: MARKUP,
    paragraphs: [MARKUP],
    link: { label: MARKUP, url: MARKUP },
    footer: MARKUP,
  });

  expect(html).not.toContain('<img');
  expect(text).toContain(MARKUP);
});
