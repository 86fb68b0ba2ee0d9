/** The primitive `values` that differ from those that the form opened with. */
export function pickChangedValues<Values extends object>(
  values: Values,
  initialValues: NoInfer<Values>,
): Partial<Values> {
  const changedValues: Partial<Values> = {};
  for (const name in values) {
    if (values[name] !== initialValues[name])
      changedValues[name] = values[name];
  }
  return changedValues;
}
