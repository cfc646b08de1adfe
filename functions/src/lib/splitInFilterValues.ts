const MAX_IN_FILTER_VALUES = 30;

/** Splits `values` into groups that each fit one `in` filter. */
export function splitInFilterValues(values: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(values.length / MAX_IN_FILTER_VALUES) }, (_, index) =>
    values.slice(index * MAX_IN_FILTER_VALUES, (index + 1) * MAX_IN_FILTER_VALUES),
  );
}
