import type { ReportedContent } from '@inkgrove/domain';

type Version = Pick<ReportedContent, 'title' | 'text'>;

/** Returns each distinct reported copy that differs from `latest`, with its title if that changed. */
export function listEarlierVersions(latest: Version, reports: { content: Version }[]): string[] {
  const versions = reports.map(({ content: { title, text } }) =>
    title === null || title === latest.title ? text : `${title}\n${text}`,
  );
  return [...new Set(versions)].filter((version) => version !== latest.text);
}
