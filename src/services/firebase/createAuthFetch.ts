/** The requests with which Firebase Auth checks and refreshes a stored credential. */
const CREDENTIAL_URL_PATTERN =
  /(identitytoolkit\.googleapis\.com\/v1\/accounts:lookup|securetoken\.googleapis\.com\/v1\/token)\?/;

const REVOKED_CREDENTIAL_PATTERN =
  /\b(TOKEN_EXPIRED|INVALID_REFRESH_TOKEN|USER_DISABLED|USER_NOT_FOUND)\b/;

/**
 * At start-up, Firebase Auth deletes its stored credential after any error but a network failure,
 * which loses an anonymous account, and it has no option to change that. The returned `fetch`
 * reports a server fault or an exhausted quota as a network failure, so Auth keeps the user and
 * retries. Every other request, and an error that revokes the credential, passes unchanged.
 */
export function createAuthFetch(baseFetch: typeof fetch): typeof fetch {
  return async (input, init) => {
    const response = await baseFetch(input, init);
    if (response.ok || typeof input !== 'string' || !CREDENTIAL_URL_PATTERN.test(input)) {
      return response;
    }
    if (REVOKED_CREDENTIAL_PATTERN.test(await response.clone().text())) {
      return response;
    }
    throw new TypeError(`Firebase Auth answered with HTTP status ${response.status}`);
  };
}
