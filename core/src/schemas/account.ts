import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { GOALS, INTERESTED_IN } from '../vocabulary.ts';
import { idSchema, requiredText, timestampSchema } from './common.ts';

/** What this server can do, so that the app offers nothing else. */
export const capabilitiesSchema = z.object({
  mailInTerminal: z.boolean(),
  appleSignIn: z.boolean(),
  testPurchases: z.boolean(),
  practicePhotos: z.boolean(),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;

const secret = z.string().min(1).max(200);

export const emailStartSchema = z.object({
  email: z.string().trim().toLowerCase().max(254).pipe(z.email()),
  isAdult: z.literal(true),
});
export const emailStartedSchema = z.object({ requestSecret: z.string() });
export type EmailStarted = z.infer<typeof emailStartedSchema>;

export const emailProofSchema = z.union(
  [z.object({ requestSecret: secret, token: secret }), z.object({ requestSecret: secret, code: secret })],
  'needs requestSecret, and either token or code',
);
export type EmailProof = z.infer<typeof emailProofSchema>;

/** The app hands `hashedNonce` to Apple and sends `nonce` back with the token. */
export const appleStartedSchema = z.object({ nonce: z.string(), hashedNonce: z.string() });
export type AppleStarted = z.infer<typeof appleStartedSchema>;

export const appleProofSchema = z.object({
  identityToken: z.string().min(1).max(8000),
  nonce: secret,
  authorizationCode: z.string().max(1000).nullish(),
  isAdult: z.literal(true),
});
export type AppleProof = z.infer<typeof appleProofSchema>;

export const sessionSchema = z.object({ sessionToken: z.string(), userId: idSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountSchema = z.object({
  id: idSchema,
  provider: z.enum(['email', 'apple']),
  email: z.string().nullable(),
  /** The server holds no Apple token to revoke, so after deletion the user must do it in iOS Settings. */
  revokeAppleByHand: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const profileInputSchema = z.object({
  displayName: requiredText(LIMITS.displayName),
  gender: requiredText(LIMITS.gender),
  interestedIn: z.enum(INTERESTED_IN),
  age: z.int().min(LIMITS.minAge).max(LIMITS.maxAge),
  goal: z.enum(GOALS),
  voiceSamples: z.array(requiredText(LIMITS.voiceSample)).min(1).max(LIMITS.voiceSamples),
  coachName: requiredText(LIMITS.coachName),
  timeZone: z.string().max(64).refine(isTimeZone, 'must be an IANA time zone'),
  aiConsent: z.literal(true),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileSchema = profileInputSchema.extend({ id: idSchema, createdAt: timestampSchema });
export type Profile = z.infer<typeof profileSchema>;
