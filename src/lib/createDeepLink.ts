type DeepLinkTarget = 'book' | 'meetup' | 'reader' | 'room';

export function createDeepLink(target: DeepLinkTarget, id: string): string {
  return `inkgrove://${target}/${encodeURIComponent(id)}`;
}
