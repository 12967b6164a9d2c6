/** Messages to and from the app's other browser tabs. */
export interface TabChannel<Message> {
  tell(message: Message): void;
  /** Answers how to stop listening. */
  listen(hear: (message: Message) => void): () => void;
}
