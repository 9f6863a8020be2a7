/** A string `name` matches a whole label, or the title that a row's label starts with. */
export function buildLabelPattern(name) {
  if (typeof name !== 'string') return name;
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(, |$)`);
}
