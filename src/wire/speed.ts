import * as v from 'valibot';

/** GET answers 204 at once. */
export const LATENCY_PATH = '/v1/speed/latency';
/** GET with `?bytes=N` answers with exactly N incompressible bytes. */
export const DOWNLOAD_PATH = '/v1/speed/download';
/** POST with a Content-Length answers with an upload receipt. */
export const UPLOAD_PATH = '/v1/speed/upload';

export const PAYLOAD_CONTENT_TYPE = 'application/octet-stream';

/** The largest payload in either direction. It bounds what one budget charge can admit. */
export const MAX_PAYLOAD_BYTES = 100_000_000;

export const downloadQuerySchema = v.object({
  bytes: v.pipe(
    v.string(),
    v.digits(),
    v.transform(Number),
    v.minValue(1),
    v.maxValue(MAX_PAYLOAD_BYTES),
  ),
});

export const uploadReceiptSchema = v.object({
  receivedBytes: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_PAYLOAD_BYTES)),
});

export type UploadReceipt = v.InferOutput<typeof uploadReceiptSchema>;
