import { z } from 'zod';
import { sessionSchema } from './schemas';
import { PROVIDERS } from './storeSignIn';

const deviceSchema = z.object({
  id: z.uuid(),
  /** As the device gave it, if it has. */
  name: z.string().nullable(),
  signedInAt: z.iso.datetime(),
  /** Up to a day behind. */
  lastUsedAt: z.iso.datetime(),
  isThis: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const accountSchema = z.object({
  user: sessionSchema.shape.user,
  /** The store sign-ins that open this account. */
  providers: z.array(z.enum(PROVIDERS)),
  /** Whether this device may change the e-mail address or delete the account right now. */
  isConfirmed: z.boolean(),
  devices: z.array(deviceSchema),
});
export type Account = z.infer<typeof accountSchema>;
