import { z } from 'zod';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks)\//;
// A theme class that only a Tailwind run over the app's sources generates.
const THEME_CLASS_NAME = 'bg-surface';

export const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});

/** Returns what is wrong with a production bundle: development modules, or missing styles. */
export function findBundleProblems({
  sources,
  sourcesContent,
}: z.infer<typeof sourceMapSchema>): string[] {
  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains the development module ${source}`);

  const hasStyles = sources.some(
    (source, index) =>
      source.includes('react-native-css-interop') &&
      sourcesContent[index]?.includes(THEME_CLASS_NAME),
  );
  if (!hasStyles) {
    problems.push(`has no compiled style for the class ${THEME_CLASS_NAME}`);
  }
  return problems;
}
