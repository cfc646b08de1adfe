import type { InfoPageContent, InfoSection } from '@inkgrove/domain';

import { escapeHtml } from '../lib/escapeHtml';
import { type Page, renderLink } from './renderPage';

function renderSection({ title, paragraphs }: InfoSection): string {
  const paragraphsHtml = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('');
  return `<section><h2>${escapeHtml(title)}</h2>${paragraphsHtml}</section>`;
}

export function createInfoPage(content: InfoPageContent, supportEmail: string): Page {
  return {
    title: content.title,
    description: content.introduction,
    bodyHtml: `
      <h1>${escapeHtml(content.title)}</h1>
      <p>${escapeHtml(content.introduction)}</p>
      ${content.sections.map(renderSection).join('')}
      <section><h2>Write to us</h2><p>${renderLink(`mailto:${supportEmail}`, supportEmail)}</p></section>`,
  };
}
