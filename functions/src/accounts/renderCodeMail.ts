import { CODE_LIFETIME_MINUTES } from '@inkgrove/domain';

interface CodeMail {
  subject: string;
  text: string;
  html: string;
}

// Mail clients need literal colours, inline styles and table layout.
const COLORS = {
  background: '#09090b',
  surface: '#18181b',
  border: '#27272a',
  primary: '#34d399',
  text: '#ffffff',
  textMuted: '#a1a1aa',
};
const FONT_FAMILY = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

const SUBJECT = 'Your Inkgrove sign-in code';
const INSTRUCTION = `Enter this code in Inkgrove. It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`;
const WARNING = 'Keep it to yourself: nobody from Inkgrove will ever ask you for it.';
const FOOTER = "Didn't ask for a code? You can ignore this e-mail. Nobody can sign in without it.";

/** `code` is the only variable content, so the mail holds no text from the caller. */
export function renderCodeMail(code: string): CodeMail {
  const html = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>${SUBJECT}</title>
  </head>
  <body style="margin:0;background:${COLORS.background}">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="${COLORS.background}">
      <tr><td align="center" style="padding:40px 16px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:${FONT_FAMILY};text-align:center">
          <tr><td style="padding-bottom:24px;font-size:22px;font-weight:800;color:${COLORS.primary}">Inkgrove</td></tr>
          <tr><td bgcolor="${COLORS.surface}" style="padding:32px 24px;border:1px solid ${COLORS.border};border-radius:24px">
            <h1 style="margin:0 0 12px;font-size:24px;font-weight:800;color:${COLORS.text}">Your sign-in code</h1>
            <p style="margin:0;font-size:15px;line-height:22px;color:${COLORS.textMuted}">${INSTRUCTION}</p>
            <p style="margin:24px 0;padding:18px 0 18px 8px;border-radius:16px;background:${COLORS.background};font-size:34px;font-weight:800;letter-spacing:8px;color:${COLORS.primary}">${code}</p>
            <p style="margin:0;font-size:15px;line-height:22px;color:${COLORS.textMuted}">${WARNING}</p>
          </td></tr>
          <tr><td style="padding:24px 16px 0;font-size:13px;line-height:19px;color:${COLORS.textMuted}">${FOOTER}</td></tr>
        </table>
      </td></tr>
    </table>
  </body>
</html>
`;
  const text = [`${SUBJECT} is ${code}`, INSTRUCTION, WARNING, FOOTER].join('\n\n');
  return { subject: SUBJECT, text, html };
}
