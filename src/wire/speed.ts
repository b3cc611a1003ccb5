import * as v from 'valibot';

/** GET answers 204 at once. */
export const LATENCY_PATH = '/v1/speed/latency';
/** GET with `?bytes=N` answers with exactly N incompressible bytes. */
export const DOWNLOAD_PATH = '/v1/speed/download';
/** POST with a Content-Length answers 204 with `RECEIVED_BYTES_HEADER`. */
export const UPLOAD_PATH = '/v1/speed/upload';

/** How many bytes of an upload arrived. It is a header because proxies re-encode bodies. */
export const RECEIVED_BYTES_HEADER = 'received-bytes';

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
