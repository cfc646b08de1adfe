import {
  CHILD_SAFETY_PAGE,
  COMMUNITY_RULES_PAGE,
  DELETION_PAGE,
  HELP_PAGE,
  LINK_SCREENS,
  PRIVACY_PAGE,
} from '@inkgrove/domain';
import { onRequest } from 'firebase-functions/https';

import { createAndroidAssociation, createAppleAssociation } from './associationFiles';
import { createInfoPage } from './createInfoPage';
import { createHomePage, createLinkPage, createNotFoundPage } from './landingPages';
import { readWebSettings, type WebSettings } from './parameters';
import { type Page, renderPage } from './renderPage';

const INFO_PAGES_BY_PATH = new Map([
  ['/child-safety', CHILD_SAFETY_PAGE],
  ['/community-rules', COMMUNITY_RULES_PAGE],
  ['/delete-account', DELETION_PAGE],
  ['/help', HELP_PAGE],
  ['/privacy', PRIVACY_PAGE],
]);

const ASSOCIATION_CREATORS_BY_PATH = new Map([
  ['/.well-known/apple-app-site-association', createAppleAssociation],
  ['/.well-known/assetlinks.json', createAndroidAssociation],
]);

/** No id needs percent-encoding, so a path that has any is not a link of the app. */
const LINK_PATH_PATTERN = /^\/([a-z-]+)\/([\w-]{1,310})$/;

const RESPONSE_HEADERS = {
  'Cache-Control': 'public, max-age=300',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

function findPage(path: string, settings: WebSettings): Page | null {
  if (path === '') {
    return createHomePage(settings);
  }
  const content = INFO_PAGES_BY_PATH.get(path);
  if (content !== undefined) {
    return createInfoPage(content, settings.supportEmail);
  }
  const [, segment, id] = LINK_PATH_PATTERN.exec(path) ?? [];
  const screen = LINK_SCREENS.find((candidate) => candidate === segment);
  return screen === undefined || id === undefined ? null : createLinkPage(screen, id, settings);
}

/** Serves the pages of shared links, the pages that the stores require, and the association files. */
export const web = onRequest({ invoker: 'public' }, (request, response) => {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const settings = readWebSettings();
  const path = request.path.replace(/\/$/, '');
  response.set(RESPONSE_HEADERS);

  const createAssociation = ASSOCIATION_CREATORS_BY_PATH.get(path);
  if (createAssociation !== undefined) {
    response.json(createAssociation(settings));
    return;
  }
  const page = findPage(path, settings);
  response
    .status(page === null ? 404 : 200)
    .send(renderPage(page ?? createNotFoundPage(settings), settings.webUrl));
});
