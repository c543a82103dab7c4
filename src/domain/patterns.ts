/** Returns a pattern that matches any of `alternatives`. `flags` replaces their own flags. */
export function joinPatterns(alternatives: RegExp[], flags = ''): RegExp {
  return new RegExp(alternatives.map(({ source }) => source).join('|'), flags);
}
