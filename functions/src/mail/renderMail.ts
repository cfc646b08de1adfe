import { COLORS, FONT_FAMILY } from '../lib/brand';
import { escapeHtml } from '../lib/escapeHtml';

/** Every value is plain text, and can hold what a reader wrote. */
export interface MailContent {
  subject: string;
  heading: string;
  /** Shown large, under the heading. */
  code?: string;
  paragraphs: string[];
  link?: { label: string; url: string };
  /** Says why the reader gets this mail. */
  footer: string;
}

function renderText({ heading, code, paragraphs, link, footer }: MailContent): string {
  const firstLine = code === undefined ? heading : `${heading} is ${code}`;
  const linkLines = link === undefined ? [] : [`${link.label}: ${link.url}`];
  return [firstLine, ...paragraphs, ...linkLines, footer].join('\n\n');
}

function renderCode(code: string): string {
  return `<p style="margin:20px 0;padding:18px 0 18px 8px;border-radius:16px;background:${COLORS.background};font-size:34px;font-weight:800;letter-spacing:8px;color:${COLORS.primaryText}">${escapeHtml(code)}</p>`;
}

function renderParagraph(paragraph: string): string {
  return `<p style="margin:12px 0 0;font-size:15px;line-height:22px;color:${COLORS.textMuted}">${escapeHtml(paragraph)}</p>`;
}

function renderButton(label: string, url: string): string {
  return `<a href="${escapeHtml(url)}" style="display:inline-block;margin-top:24px;padding:14px 28px;border-radius:28px;background:${COLORS.primary};font-size:16px;font-weight:700;color:${COLORS.background};text-decoration:none">${escapeHtml(label)}</a>`;
}

/** Mail clients need literal colours, inline styles and table layout. */
function renderHtml({ subject, heading, code, paragraphs, link, footer }: MailContent): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>${escapeHtml(subject)}</title>
  </head>
  <body style="margin:0;background:${COLORS.background}">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="${COLORS.background}">
      <tr><td align="center" style="padding:40px 16px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:${FONT_FAMILY};text-align:center">
          <tr><td style="padding-bottom:24px;font-size:22px;font-weight:800;color:${COLORS.primaryText}">Inkgrove</td></tr>
          <tr><td bgcolor="${COLORS.surface}" style="padding:32px 24px;border:1px solid ${COLORS.border};border-radius:24px">
            <h1 style="margin:0;font-size:24px;font-weight:800;color:${COLORS.text}">${escapeHtml(heading)}</h1>
            ${code === undefined ? '' : renderCode(code)}
            ${paragraphs.map(renderParagraph).join('')}
            ${link === undefined ? '' : renderButton(link.label, link.url)}
          </td></tr>
          <tr><td style="padding:24px 16px 0;font-size:13px;line-height:19px;color:${COLORS.textMuted}">${escapeHtml(footer)}</td></tr>
        </table>
      </td></tr>
    </table>
  </body>
</html>
`;
}

export function renderMail(content: MailContent): { subject: string; text: string; html: string } {
  return { subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
