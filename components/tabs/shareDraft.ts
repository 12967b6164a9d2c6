import { typedCents } from '@/components/forms/typedCents';
import { readAmount } from '@/components/forms/useForm';
import { refuse } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { parseAmount } from '@/core/basics/money/parseAmount';
import { divideEqually, type Division } from '@/core/features/tabs/shares';
import { personNamed } from '@/core/features/tabs/tabs';
import { newId } from '@/src/platform/newId';
import { run, useBudget } from '@/src/store/budget';

/** Stands for the user among people's ids. */
export const OWN = 'own';

/** Who shares a total, and each share as typed. With nothing typed, the shares are equal. */
export interface ShareDraft {
  personIds: Id[];
  typed: Record<Id, string> | null;
  /** A name that is typed and not yet added. */
  newName: string;
}

export const NO_SHARES: ShareDraft = { personIds: [], typed: null, newName: '' };

export function typedShares({ ownCents, shares }: Division): Record<Id, string> {
  const all = [{ personId: OWN, cents: ownCents }, ...shares];
  return Object.fromEntries(all.map(({ personId, cents }) => [personId, cents ? formatForInput(cents) : '']));
}

/** An empty share is $0. */
export const parseShare = (typed = ''): ReturnType<typeof parseAmount> =>
  parseAmount(typed.trim() || '0', { allowZero: true });

/** The division as it stands while the user types. What cannot be read yet counts as $0. */
export function previewDivision(typedTotal: string, { personIds, typed }: ShareDraft): Division {
  const totalCents = typedCents(typedTotal);
  if (!typed) return divideEqually(totalCents, personIds);
  const shares = personIds.map((personId) => ({ personId, cents: typedCents(typed[personId]) }));
  return { totalCents, shares, ownCents: typedCents(typed[OWN]) };
}

const knownAs = (name: string): Id | undefined => personNamed(useBudget.getState().ledger, name)?.id;

/** "Sam, Ava and Leo" is three people, unless someone already goes by all of it. */
function namesIn(typed: string): string[] {
  const names = typed.split(/[,&]|\sand\s/i).filter((name) => name.trim() !== '');
  return names.length === 0 || knownAs(typed) ? [typed] : names;
}

/** Puts the names that are typed in the split, and starts a tab for each that has none. */
export async function withNewName(draft: ShareDraft): Promise<ShareDraft> {
  const ids = new Set(draft.personIds);
  for (const name of namesIn(draft.newName)) {
    const known = knownAs(name);
    const id = known ?? newId();
    if (!known) await run('person.add', { id, name });
    ids.add(id);
  }
  return { ...draft, personIds: [...ids], newName: '' };
}

/** The division to save, or a refusal beside `totalCents` or `shares`. Call it inside `form.submit`. */
export async function readDivision(typedTotal: string, draft: ShareDraft): Promise<Division> {
  readAmount(typedTotal, 'totalCents');
  if (draft.newName.trim() && !draft.typed) return previewDivision(typedTotal, await withNewName(draft));
  if (draft.newName.trim()) refuse('shares', `Tap Add to give ${draft.newName.trim()} a share.`);
  if ([OWN, ...draft.personIds].some((id) => !parseShare(draft.typed?.[id]).ok)) {
    refuse('shares', 'Fix the share that’s marked above.');
  }
  return previewDivision(typedTotal, draft);
}
