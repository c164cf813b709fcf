/** Sending only these leaves alone whatever a sale or another operator changed meanwhile. */
export function changedFields<Values extends object>(
  before: Values,
  after: Values,
): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
