import { useId } from 'react';

/** Returns a unique id without React's delimiters, which are invalid inside `url(#…)`. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
