import { isGeneratedHandle } from '@inkgrove/domain';

/** Returns the first letter, or the last two digits of a generated handle so that those differ. */
export function getAvatarInitials(handle: string): string {
  if (isGeneratedHandle(handle)) {
    return handle.slice(-2);
  }
  const [firstCharacter = '?'] = Array.from(handle.replace(/^[\s._-]+/, ''));
  return firstCharacter.toUpperCase();
}
