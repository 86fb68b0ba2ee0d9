/** Caches a derived value per record. A changed record is a new object, so no entry goes stale. */
export function memoizeByRecord<Row extends object, Value>(
  deriveValue: (record: Row) => Value,
): (record: Row) => Value {
  const valuesByRecord = new WeakMap<Row, Value>();
  return (record) => {
    const cachedValue = valuesByRecord.get(record);
    if (cachedValue !== undefined) return cachedValue;
    const value = deriveValue(record);
    valuesByRecord.set(record, value);
    return value;
  };
}
