import {z} from 'zod';
import {repairFileName} from './fileNames';
import {FAILURE_REASONS} from './record';

export const mimeTypeSchema = z
  .string()
  .regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/)
  .catch('application/octet-stream');

const offerSchema = z.object({
  fileName: z.string().max(4096).transform(repairFileName),
  mimeType: mimeTypeSchema,
  sizeBytes: z.int(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

const noPayload = z.object({});
const withOffset = z.object({offset: z.int().nonnegative()});
const withReason = z.object({
  // A later version may know more reasons.
  reason: z.enum(FAILURE_REASONS).nullish().catch('interrupted'),
});

function message<Type extends string, Payload extends z.ZodType>(
  type: Type,
  payload: Payload,
) {
  return z.object({type: z.literal(type), transferId: z.uuid(), payload});
}

const messageSchema = z.discriminatedUnion('type', [
  message('offer', offerSchema),
  message('accept', noPayload),
  message('decline', withReason),
  message('cancel', withReason),
  message('done', noPayload),
  // The rest travel over the link only.
  message('ack', withOffset),
  message('written', withOffset),
  message('verifying', withOffset),
  message('presence', z.object({isAway: z.boolean()})),
]);

export type TransferMessage = z.infer<typeof messageSchema>;

/** A message without the transfer id, which its transfer adds. */
export type MessageBody<Type = TransferMessage['type']> = Type extends string
  ? Omit<Extract<TransferMessage, {type: Type}>, 'transferId'>
  : never;

export function parseTransferMessage(value: unknown): TransferMessage | null {
  return messageSchema.safeParse(value).data ?? null;
}
