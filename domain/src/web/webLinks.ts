/** The first path segment of each screen that a shared link can open. */
export const LINK_SCREENS = ['book', 'invitation', 'meetup', 'reader', 'room'] as const;
export type LinkScreen = (typeof LINK_SCREENS)[number];

/** The same path addresses the app's route and the web page. */
function getLinkPath(screen: LinkScreen, id: string): string {
  return `/${screen}/${encodeURIComponent(id)}`;
}

/**
 * Returns the link to share: it opens the app where that is installed, and a web page elsewhere.
 * `webUrl` is the address of the `web` function, without a trailing slash.
 */
export function createWebLink(webUrl: string, screen: LinkScreen, id: string): string {
  return `${webUrl}${getLinkPath(screen, id)}`;
}

/** Returns the `inkgrove://` link, which only an installed app opens. */
export function createAppLink(screen: LinkScreen, id: string): string {
  return `inkgrove:/${getLinkPath(screen, id)}`;
}
