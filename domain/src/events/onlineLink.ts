import { containsInvisibleCharacter } from '../moderation/cleanText';

const MAX_ONLINE_URL_LENGTH = 1000;
// The host part excludes "@" and "\", with which a link can appear to lead to another site.
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@\\.]+(\.[^\s/?#@\\.]+)+([/?#]\S*)?$/i;
const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;

interface OnlineLink {
  url: string;
  /** What surrounded the link, such as a passcode. */
  remainder: string;
}

/** Finds the link in pasted text, and adds "https://" to one that has no scheme. */
export function parseOnlineLink(text: string): OnlineLink {
  const words = text.trim().split(/\s+/);
  const linkIndex = Math.max(
    0,
    words.findIndex((word) => word.includes('://')),
  );
  const link = words[linkIndex] ?? '';
  return {
    url: link === '' || SCHEME_PATTERN.test(link) ? link : `https://${link}`,
    remainder: words.filter((_, index) => index !== linkIndex).join(' '),
  };
}

/** Returns the host's text for an unusable link, or null. */
export function findOnlineUrlError(url: string): string | null {
  if (url.length > MAX_ONLINE_URL_LENGTH) {
    return `Use at most ${MAX_ONLINE_URL_LENGTH} characters`;
  }
  if (containsInvisibleCharacter(url)) {
    return 'This link holds hidden characters. Copy it again';
  }
  return HTTPS_URL_PATTERN.test(url) ? null : 'Enter a link that starts with https://';
}
