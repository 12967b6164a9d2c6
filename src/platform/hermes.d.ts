// The parts of ES2023 that Hermes has. `toSorted`, `toReversed`, `with` and `groupBy` are left out on purpose.

interface ReadonlyArray<T> {
  findLast<Found extends T>(matches: (item: T, index: number) => item is Found): Found | undefined;
  findLast(matches: (item: T, index: number) => unknown): T | undefined;
  findLastIndex(matches: (item: T, index: number) => unknown): number;
}

interface Array<T> {
  findLast: ReadonlyArray<T>['findLast'];
  findLastIndex: ReadonlyArray<T>['findLastIndex'];
}
