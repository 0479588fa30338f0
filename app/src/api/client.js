import { create } from 'axios';
import { underKey } from './attempts';
import { NoAnswer, ServerFault, ServerRefusal } from './errors';

const PLANT_HEADER = 'x-work-permit';

const http = create({ timeout: 10_000, validateStatus: null });

let link = { hangUp: new AbortController() };

/**
 * Points every later call at a server, as one person or as nobody. Calls still under way are dropped, so
 * one person's answer never reaches the next.
 */
export function connect({ server, token, plantId, onSilence, onSessionEnd }) {
  link.hangUp.abort();
  link = { server, token, plantId, onSilence, onSessionEnd, hangUp: new AbortController() };
}

async function request({ headers, ...config }) {
  const { server, token, plantId, onSilence, onSessionEnd, hangUp } = link;
  const response = await http
    .request({
      baseURL: server,
      headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      signal: hangUp.signal,
      ...config,
    })
    .catch(() => null);
  if (hangUp.signal.aborted) throw new NoAnswer();

  // A Wi-Fi login page or a proxy can answer 200 too. Only the plant's server sets this header.
  const answeredBy = response?.headers[PLANT_HEADER];
  if (!answeredBy) {
    onSilence?.();
    throw new NoAnswer();
  }
  if (token && answeredBy !== plantId) {
    onSessionEnd?.('plant_replaced');
    throw new NoAnswer();
  }
  const wasTypedWrongly = response.data?.code === 'bad_credentials';
  if (token && response.status === 401 && !wasTypedWrongly) onSessionEnd?.('expired');
  if (response.data?.code === 'disk_full') throw new NoAnswer(response.data.message);
  if (response.status >= 500) throw new ServerFault();
  if (response.status >= 400) throw new ServerRefusal(response.status, response.data);
  return response.data;
}

const withoutBlanks = (params) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value != null && value !== ''));

export const get = (url, params = {}) => request({ method: 'get', url, params: withoutBlanks(params) });

/** `seen` is the record as it was on screen. The write is refused as `stale` if that has changed since. */
function write({ seen, ...config }) {
  const { method, url, data } = config;
  // What comes from the field is judged once by an id of its own.
  if (data?.id) return request(config);
  const headers = { ...config.headers, ...(seen?.etag && { 'If-Match': seen.etag }) };
  return underKey([method, url, seen?.etag].join(' '), (key) =>
    request({ ...config, headers: { ...headers, 'Idempotency-Key': key } }),
  );
}

export const post = (url, data = {}, seen) => write({ method: 'post', url, data, seen });
export const patch = (url, data, seen) => write({ method: 'patch', url, data, seen });

/** A question that needs a body. It changes nothing, so it has no key for the server to keep. */
export const preview = (url, data) => request({ method: 'post', url, data });

const LONG_TIMEOUT_MS = 120_000;

/** For a change that reaches all of a large plant's work, or that waits for the mail server. */
export const postAndWait = (url, data) => write({ method: 'post', url, data, timeout: LONG_TIMEOUT_MS });

export const postBytes = (url, params, { bytes, mediaType }, { isPreview, onProgress, seen } = {}) =>
  (isPreview ? request : write)({
    method: 'post',
    url,
    params,
    data: bytes,
    seen,
    headers: { 'Content-Type': mediaType },
    onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
    timeout: LONG_TIMEOUT_MS,
  });

export const getBytes = (url, params) =>
  request({
    method: 'get',
    url,
    params,
    responseType: 'arraybuffer',
    // A refusal is JSON, whatever was asked for.
    transformResponse: (bytes, headers, status) =>
      status >= 400 && headers[PLANT_HEADER] ? JSON.parse(new TextDecoder().decode(bytes)) : bytes,
    timeout: LONG_TIMEOUT_MS,
  });
