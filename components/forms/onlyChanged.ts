/** The fields whose inputs the user changed, so that an edit leaves another device's changes alone. */
export function onlyChanged<Fields extends object>(
  form: { changed: object },
  fields: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => name in form.changed),
  ) as Partial<Fields>;
}
