/** A language's texts by their dotted keys. */
export function textsOf(branch: object, prefix = ''): Map<string, string> {
  return new Map(
    Object.entries(branch).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value] as const]
        : [...textsOf(value, `${prefix}${key}.`)],
    ),
  );
}
