/** The last link that the app was asked to open. It waits here through sign-in and onboarding. */
export interface OpeningLink {
  read(): string | null;
  forget(): void;
}
