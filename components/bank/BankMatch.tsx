export function BankMatch(props: { entryId: string }): null {
  return null;
}
