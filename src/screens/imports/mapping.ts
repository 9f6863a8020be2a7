import type { FieldMatch } from '../../services/generated';

/** Adds the owner's `choice` to their earlier ones. A field has one column, and a column one field. */
export function addFieldMatch(mapping: FieldMatch[], choice: FieldMatch): FieldMatch[] {
  const otherMatches = mapping.filter(
    ({ field, columnIndex }) =>
      field !== choice.field && (columnIndex === null || columnIndex !== choice.columnIndex),
  );
  return [...otherMatches, choice];
}
