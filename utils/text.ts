/** "1 card", "1,200 cards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** The first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

/** Replaces the spaces of a short phrase, such as "10 mi", so that no line ends inside it. */
export function preventWrapping(phrase: string): string {
  return phrase.replaceAll(' ', '\u00A0');
}
