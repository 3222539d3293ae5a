/** Adds `sign` times each of `more`'s figures to the same figure of `sums`, in place. */
export function addInto<Key extends string>(
  sums: Record<Key, number>,
  more: Readonly<Partial<Record<NoInfer<Key>, number>>>,
  sign: 1 | -1 = 1,
): void {
  for (const key in more as Partial<Record<Key, number>>) {
    const figure = more[key];
    if (figure) sums[key] += sign * figure;
  }
}
