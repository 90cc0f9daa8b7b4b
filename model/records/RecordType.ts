import * as v from 'valibot';

export interface RecordType<Value> {
  empty: Value;
  /** Keeps whatever is readable, and says whether that was everything. */
  read(stored: unknown): { value: Value; intact: boolean };
  /** Joins what was stored with changes made, from `empty`, while it could not be read. */
  merge(stored: Value, changed: Value): Value;
  /** Each turns one version's shape into the next: the first makes v2 from v1. */
  upgrades?: ((older: unknown) => unknown)[];
}

export interface ListType<Item> extends RecordType<Item[]> {
  /** What tells one item from another. */
  keyOf(item: Item): string;
}

type Schema = v.ObjectSchema<v.ObjectEntries, undefined>;

/** The valid fields of `stored`, over the given defaults. */
function salvage(schema: Schema, stored: unknown, defaults: object): unknown {
  const fields = Object.entries(Object(stored)).filter(
    ([key, value]) =>
      Object.hasOwn(schema.entries, key) && v.is(schema.entries[key], value),
  );
  return { ...defaults, ...Object.fromEntries(fields) };
}

export function singleRecord<Shape extends Schema>(
  schema: Shape,
  empty: v.InferOutput<Shape>,
): RecordType<v.InferOutput<Shape>> {
  return {
    empty,
    read: stored => ({
      value: v.parse(schema, salvage(schema, stored, empty)),
      // A field that is only missing is newer than the record.
      intact:
        Object.keys(empty).some(key => Object.hasOwn(Object(stored), key)) &&
        v.is(schema, { ...empty, ...Object(stored) }),
    }),
    merge: (stored, changed) => ({
      ...stored,
      ...Object.fromEntries(
        Object.entries(changed).filter(
          ([key, value]) =>
            JSON.stringify(value) !== JSON.stringify(empty[key]),
        ),
      ),
    }),
  };
}

/** `repairs` stand in for damaged fields that an item can do without. */
export function recordList<
  Shape extends Schema,
  Item extends v.InferOutput<Shape> = v.InferOutput<Shape>,
>(
  schema: Shape,
  key: keyof NoInfer<Item>,
  repairs: Partial<NoInfer<Item>> = {},
): ListType<Item> {
  const keyOf = (item: Item): string => String(item[key]);
  const lastOfEach = (items: Item[]): Item[] => [
    ...new Map(items.map(item => [keyOf(item), item])).values(),
  ];
  return {
    empty: [],
    keyOf,
    read(stored) {
      let intact = Array.isArray(stored);
      const items = (Array.isArray(stored) ? stored : []).flatMap(
        (item: unknown) => {
          const whole = v.safeParse(schema, item);
          intact &&= whole.success;
          const { success, output } = whole.success
            ? whole
            : v.safeParse(schema, salvage(schema, item, repairs));
          return success ? [output as Item] : [];
        },
      );
      const value = lastOfEach(items);
      return { value, intact: intact && value.length === items.length };
    },
    merge: (stored, changed) => lastOfEach([...stored, ...changed]),
  };
}
