const GENERATED_HANDLE_PATTERN = /^Reader-\d+$/;

/** Returns the first letter, or the last two digits of a generated handle so that those differ. */
export function getAvatarInitials(handle: string): string {
  if (GENERATED_HANDLE_PATTERN.test(handle)) {
    return handle.slice(-2);
  }
  const [firstCharacter = '?'] = Array.from(handle.replace(/^[\s._-]+/, ''));
  return firstCharacter.toUpperCase();
}
