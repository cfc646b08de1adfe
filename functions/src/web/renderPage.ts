import { COLORS, FONT_FAMILY, LOGO_PATHS } from '../lib/brand';
import { escapeHtml } from '../lib/escapeHtml';

export interface Page {
  /** Plain text. Messengers show these two in a link's preview. */
  title: string;
  description: string;
  bodyHtml: string;
  headHtml?: string;
}

const FOOTER_LINKS = [
  { path: '/community-rules', label: 'Community rules' },
  { path: '/child-safety', label: 'Child safety' },
  { path: '/privacy', label: 'Privacy' },
  { path: '/delete-account', label: 'Delete your account' },
  { path: '/help', label: 'Help' },
];

const STYLES = `
  * { box-sizing: border-box; margin: 0 }
  body { display: flex; flex-direction: column; gap: 28px; min-height: 100vh; padding: 24px 20px;
    background: radial-gradient(140% 420px at 50% 0, ${COLORS.headerGradient}, ${COLORS.background}) no-repeat ${COLORS.background};
    color: ${COLORS.textSecondary}; font: 16px/1.5 ${FONT_FAMILY}; overflow-wrap: anywhere }
  header, main, footer { width: 100%; max-width: 600px; margin: 0 auto }
  header a { display: inline-flex; align-items: center; gap: 8px; min-height: 44px; font-size: 20px; font-weight: 800; text-decoration: none }
  main { display: flex; flex: 1; flex-direction: column; gap: 14px }
  h1 { color: ${COLORS.text}; font-size: 30px; font-weight: 800; line-height: 1.15; letter-spacing: -0.5px }
  h2 { color: ${COLORS.text}; font-size: 18px; font-weight: 700 }
  a { color: ${COLORS.primaryText} }
  section { display: grid; gap: 10px; padding: 20px; border: 1px solid ${COLORS.border}; border-radius: 24px; background: ${COLORS.surface} }
  .hero { display: grid; justify-items: center; gap: 12px; margin-top: auto; padding-bottom: 14px; text-align: center }
  .hero svg { margin-bottom: 12px; padding: 20px; border: 1px solid ${COLORS.borderStrong}; border-radius: 32px; background: ${COLORS.background} }
  .overline { color: ${COLORS.primaryText}; font-size: 12px; font-weight: 700; letter-spacing: 1.5px; text-transform: uppercase }
  .actions { display: grid; gap: 10px; width: 100%; max-width: 400px; margin: 0 auto auto; text-align: center }
  .actions p { margin-top: 12px; color: ${COLORS.textMuted}; font-size: 14px }
  .button { padding: 14px 20px; border: 1px solid ${COLORS.borderStrong}; border-radius: 28px; background: ${COLORS.surface}; color: ${COLORS.text}; font-weight: 700; text-decoration: none }
  .button.primary { border-color: ${COLORS.primary}; background: ${COLORS.primary}; color: ${COLORS.background} }
  footer { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 20px; font-size: 13px }
  footer a { color: ${COLORS.textMuted}; line-height: 44px }`;

export function renderLogo(size: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100" aria-hidden="true"><path d="${LOGO_PATHS.book}" fill="${COLORS.primary}"/><path d="${LOGO_PATHS.sprout} ${LOGO_PATHS.veins}" fill="${COLORS.primaryText}" fill-rule="evenodd"/></svg>`;
}

export function renderLink(url: string, label: string, className = ''): string {
  return `<a class="${className}" href="${escapeHtml(url)}">${escapeHtml(label)}</a>`;
}

/** A page needs no script and no other request, so it tells no third party about a visit. */
export function renderPage(page: Page, webUrl: string): string {
  const title = escapeHtml(page.title);
  const description = escapeHtml(page.description);
  const footerLinks = FOOTER_LINKS.map(({ path, label }) => renderLink(webUrl + path, label));
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <meta name="theme-color" content="${COLORS.headerGradient}">
    <title>${title} · Inkgrove</title>
    <meta name="description" content="${description}">
    <meta property="og:site_name" content="Inkgrove">
    <meta property="og:title" content="${title}">
    <meta property="og:description" content="${description}">
    <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(renderLogo(32))}">
    ${page.headHtml ?? ''}
    <style>${STYLES}</style>
  </head>
  <body>
    <header><a href="${escapeHtml(webUrl)}/">${renderLogo(28)}Inkgrove</a></header>
    <main>${page.bodyHtml}</main>
    <footer>${footerLinks.join('')}</footer>
  </body>
</html>
`;
}
