import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { radii } from '@/theme/layout';

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(radii) } },
});

/** Joins conditional class names. Of two conflicting classes, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
