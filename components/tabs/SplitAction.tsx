export function SplitAction(props: { transactionId: string }): null {
  return null;
}
