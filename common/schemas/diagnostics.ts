import {z} from 'zod';

export const MAX_STACK_FRAME_COUNT = 30;

/** Matches identifiers and versions but no sentence, so a message cannot pass as one. */
export const diagnosticTokenSchema = z.string().regex(/^[\w$.<>/?#-]{1,100}$/);

export const diagnosticRecordSchema = z.strictObject({
  errorClass: diagnosticTokenSchema,
  code: diagnosticTokenSchema.nullable(),
  context: diagnosticTokenSchema,
  stackFrames: z
    .array(
      z.strictObject({
        functionName: diagnosticTokenSchema,
        line: z.int().nonnegative(),
        column: z.int().nonnegative(),
      }),
    )
    .max(MAX_STACK_FRAME_COUNT),
  appVersion: diagnosticTokenSchema,
  osName: diagnosticTokenSchema,
  osVersion: diagnosticTokenSchema,
});
export type DiagnosticRecord = z.infer<typeof diagnosticRecordSchema>;
