import {z} from 'zod';
import {displayNameSchema, platformSchema} from './deviceCard';

export const PROTOCOL_VERSION = 1;

const attempt = z.int().nonnegative();

const helloSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  name: displayNameSchema,
  platform: platformSchema,
  attempt,
  /** One SDP a lane. A host sends none to ask for a new link. */
  descriptions: z.array(z.string()).default([]),
});

const candidatesSchema = z.object({
  attempt,
  /** One entry a lane, with one candidate a line. */
  candidates: z.array(z.string()),
});

function signal<Type extends string, Payload extends z.ZodType>(
  type: Type,
  payload: Payload,
) {
  return z.object({type: z.literal(type), transferId: z.null(), payload});
}

const otherVersion = z.number().refine(version => version !== PROTOCOL_VERSION);

const sessionSignalSchema = z.union([
  signal('hello', helloSchema),
  signal('hello', z.object({version: otherVersion})).transform(() => ({
    type: 'otherVersion' as const,
  })),
  signal('candidate', candidatesSchema),
  signal(
    'decline',
    z.object({reason: z.enum(['busy', 'updateNeeded']).catch('busy')}),
  ),
  signal('rename', z.object({name: displayNameSchema})),
  signal('cancel', z.object({})),
]);

export type Hello = z.infer<typeof helloSchema>;
export type Candidates = z.infer<typeof candidatesSchema>;
export type SessionSignal = z.infer<typeof sessionSignalSchema>;

export function parseSessionSignal(value: unknown): SessionSignal | null {
  return sessionSignalSchema.safeParse(value).data ?? null;
}

const envelopeSchema = z.looseObject({
  type: z.string(),
  transferId: z.string().nullable(),
});

/** Enough of a message to route it. */
export type Envelope = z.infer<typeof envelopeSchema>;

export function parseEnvelope(value: unknown): Envelope | null {
  return envelopeSchema.safeParse(value).data ?? null;
}
