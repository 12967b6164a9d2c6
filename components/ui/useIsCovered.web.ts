import { useLayoutEffect } from 'react';
import { create } from 'zustand';

const useOpen = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Whether another layer has opened over this one, which a browser would otherwise still read out. */
export function useIsCovered(id: string): boolean {
  useLayoutEffect(() => {
    useOpen.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpen.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useOpen(({ ids }) => ids.slice(0, -1).includes(id));
}
