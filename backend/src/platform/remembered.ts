/** Works something out once for each key object. Further arguments must follow from the key. */
export function remembered<Key extends object, Rest extends unknown[], Value>(
  workOut: (key: Key, ...rest: Rest) => Value,
) {
  const known = new WeakMap<Key, Value>();
  return (key: Key, ...rest: Rest): Value => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = workOut(key, ...rest)));
    return value;
  };
}
