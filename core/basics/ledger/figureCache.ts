import type { Ledger } from './ledger';

/** Something that a figure can read. Its revision rises with every change. */
interface Source {
  revision: number;
}

interface Figure {
  args: unknown[];
  value: unknown;
  sources: Source[];
  revision: number;
}

export interface FigureCache {
  /** Records that the figure being worked out, if there is one, depends on `source`. */
  noteRead<Read extends Source>(source: Read): Read;
  cached: Ledger['cached'];
}

const areSame = (a: unknown[], b: unknown[]): boolean =>
  a.length === b.length && a.every((value, at) => value === b[at]);

// Revisions only rise, so their sum changes whenever one does.
const revisionOf = (sources: Source[]): number => sources.reduce((sum, { revision }) => sum + revision, 0);

export function createFigureCache(): FigureCache {
  const figures = new WeakMap<object, Figure>();
  let reading: Set<Source> | undefined;

  function workOut(args: unknown[], compute: () => unknown): Figure {
    const outer = reading;
    const read = (reading = new Set());
    try {
      const value = compute();
      const sources = [...read];
      return { args, value, sources, revision: revisionOf(sources) };
    } finally {
      reading = outer;
    }
  }

  return {
    noteRead(source) {
      reading?.add(source);
      return source;
    },
    cached<Value>(key: object, args: unknown[], compute: () => Value) {
      let figure = figures.get(key);
      if (!figure || figure.revision !== revisionOf(figure.sources) || !areSame(figure.args, args)) {
        figure = workOut(args, compute);
        figures.set(key, figure);
      }
      // A figure built on this one depends on all that this one read.
      for (const source of figure.sources) reading?.add(source);
      return figure.value as Value;
    },
  };
}
