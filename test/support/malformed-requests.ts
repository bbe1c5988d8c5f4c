import fc from 'fast-check';
import { formatRequestLine, type RouteRequest } from './route-requests';

const BOUNDARY = 'test-boundary';
const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

// prettier-ignore
const EDGE_CASE_TEXTS = [
  '', ' ', '\u3000', '\0', 'a\0b', '\ud800', 'a\udc00', '\u200b', '\u0301', '\ufdfa'.repeat(30), 'ー', '%', '_', '\\',
  "'", '(', '..', '__proto__', 'constructor', 'null', 'true', '-1', '0', '1.5', '1e309', '９', '9'.repeat(15),
  '9'.repeat(40), 'あ'.repeat(2000), 'a@b..c', '123456', '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59',
  '2026-02-30T00:00:00Z', '2016-12-31T23:59:60Z', 'Etc/GMT-14', '+09:00', 'furusato',
];

const HEADER_VALUES = {
  authorization: ['Bearer', 'Bearer a.b.c', 'Bearer e30.e30.', 'Basic YTpi'],
  'content-type': [
    'text/plain',
    'application/json; charset=utf-16',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    MULTIPART_TYPE,
  ],
  'content-length': ['0', '1', '99999999999'],
  'content-encoding': ['gzip'],
  host: ['[', 'a b', 'localhost:99999'],
  range: ['bytes=0-', 'bytes=-0', 'bytes=9-1', 'bytes=0-1,5-9', 'bytes=99999999999999999999-'],
  'x-forwarded-for': ['unknown', '::ffff:192.0.2.1', 'fe80::1%eth0', '192.0.2.1:80'],
  'x-time-zone': ['Mars/Olympus', 'utc', 'Pacific/Kiritimati', '+09:00'],
};

const text = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_CASE_TEXTS), weight: 3 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);
const jsonValue = fc.oneof(
  text,
  text,
  fc.jsonValue({ maxDepth: 2 }),
  fc.array(fc.integer({ min: 0, max: 12_700 })),
);
const pathSegment = fc.oneof(
  text.map((value) => encodeURIComponent(value.toWellFormed())),
  fc.constantFrom('%', '%ff', '%ed%a0%80'),
);
const header = fc
  .constantFrom(...Object.entries(HEADER_VALUES))
  .chain(([name, values]) =>
    fc.record({ [name]: fc.oneof(fc.constantFrom(...values), fc.string()) }),
  );

/** The request as options for Fastify's `inject`. */
export function encodeRequest(request: RouteRequest) {
  const requestLine = formatRequestLine(request);
  if (request.clip) {
    const partHeader = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="clip"; filename="clip.wav"\r\n\r\n`;
    const payload = Buffer.concat([
      Buffer.from(partHeader),
      request.clip,
      Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
    ]);
    return { ...requestLine, headers: { 'content-type': MULTIPART_TYPE }, payload };
  }
  if (!request.body) return { ...requestLine, headers: {} };
  return {
    ...requestLine,
    headers: { 'content-type': 'application/json' },
    payload: Buffer.from(JSON.stringify(request.body)),
  };
}

/** Copies of `fields`, each with one field, at any depth, replaced by `value`. */
function listReplacements(fields: object, value: unknown) {
  return Object.entries(fields).flatMap(([name, original]) => {
    const nestedReplacements =
      original?.constructor === Object ? listReplacements(original, value) : [];
    return [value, ...nestedReplacements].map((replacement) => ({
      ...fields,
      [name]: replacement,
    }));
  });
}

/** Copies of `request`, each with one query or body field replaced by `value`. */
export function listFieldMutations(request: RouteRequest, value: unknown) {
  const queryValue = typeof value === 'string' ? value : JSON.stringify(value);
  return [
    ...listReplacements(request.query ?? {}, queryValue).map((query) => ({ ...request, query })),
    ...listReplacements(request.body ?? {}, value).map((body) => ({ ...request, body })),
  ].map(encodeRequest);
}

/** Generates `request` with one part changed: a header, the payload, the path or a field. */
export function createMutationArbitrary(request: RouteRequest) {
  const encoded = encodeRequest(request);
  const mutations = [
    header.map((headers) => ({ ...encoded, headers: { ...encoded.headers, ...headers } })),
  ];
  if (encoded.payload) {
    const payload = fc.oneof(
      fc.nat(200).map((length) => encoded.payload.subarray(0, length)),
      fc.uint8Array().map((bytes) => Buffer.from(bytes)),
      fc.json(),
    );
    mutations.push(payload.map((payload) => ({ ...encoded, payload })));
  }
  if (request.clip) {
    const clip = fc
      .tuple(fc.nat(60), fc.uint8Array())
      .map(([length, tail]) => Buffer.concat([request.clip.subarray(0, length), tail]));
    mutations.push(clip.map((clip) => encodeRequest({ ...request, clip })));
  }
  if (request.id) mutations.push(pathSegment.map((id) => encodeRequest({ ...request, id })));
  if (request.query || request.body) {
    mutations.push({
      arbitrary: jsonValue.chain((value) => fc.constantFrom(...listFieldMutations(request, value))),
      weight: 4,
    });
  }
  return fc.oneof(...mutations);
}
