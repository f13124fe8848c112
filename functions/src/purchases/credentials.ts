import {z} from 'zod';

/** Held in Secret Manager; the other variables come from functions/.env. */
export const PURCHASE_SECRET_NAMES = [
  'APP_STORE_PRIVATE_KEY',
  'PLAY_STORE_PRIVATE_KEY',
];

const textSchema = z.string().min(1);
const privateKeySchema = z.string().includes('PRIVATE KEY');

const appStoreSchema = z
  .object({
    APP_STORE_APP_APPLE_ID: z.coerce.number().int().positive(),
    APP_STORE_ISSUER_ID: textSchema,
    APP_STORE_KEY_ID: textSchema,
    APP_STORE_PRIVATE_KEY: privateKeySchema,
    APP_STORE_ROOT_CERTIFICATES: textSchema,
  })
  .transform(variables => ({
    appAppleId: variables.APP_STORE_APP_APPLE_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: variables.APP_STORE_PRIVATE_KEY,
    rootCertificates: variables.APP_STORE_ROOT_CERTIFICATES.split(',').map(
      text => Buffer.from(text, 'base64'),
    ),
  }));

const playStoreSchema = z
  .object({
    PLAY_STORE_CLIENT_EMAIL: textSchema,
    PLAY_STORE_PRIVATE_KEY: privateKeySchema,
  })
  .transform(variables => ({
    clientEmail: variables.PLAY_STORE_CLIENT_EMAIL,
    privateKey: variables.PLAY_STORE_PRIVATE_KEY,
  }));

export type AppStoreCredentials = z.infer<typeof appStoreSchema>;
export type PlayStoreCredentials = z.infer<typeof playStoreSchema>;

export class MissingCredentialsError extends Error {
  override name = 'MissingCredentialsError';
}

function parseCredentials<Credentials>(
  schema: z.ZodType<Credentials>,
  variables: NodeJS.ProcessEnv,
): Credentials {
  const parsed = schema.safeParse(variables);
  if (!parsed.success) {
    throw new MissingCredentialsError(
      `Unset or malformed: ${parsed.error.issues.map(({path}) => path[0]).join(', ')}`,
    );
  }
  return parsed.data;
}

export function readAppStoreCredentials(
  variables: NodeJS.ProcessEnv,
): AppStoreCredentials {
  return parseCredentials(appStoreSchema, variables);
}

export function readPlayStoreCredentials(
  variables: NodeJS.ProcessEnv,
): PlayStoreCredentials {
  return parseCredentials(playStoreSchema, variables);
}
