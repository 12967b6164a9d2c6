/** The note with which the server asks an app of row format 1 to update. No user's rows hold it. */
export const UPDATE_NOTE_ID = '7c1d5e0a-3b52-4f0e-9d47-1f6a2c8b9e31';
