import { inflateRawSync } from 'node:zlib';
import { extractText } from 'unpdf';

const ZIP_DIRECTORY_ENTRY = Buffer.from('PK\x01\x02');

/** Every operation in the OpenAPI document, so that a new route is tested without anyone remembering it. */
export async function operationsOf(plant) {
  const { paths } = await plant.anyone.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody, security }]) => ({
      method: method.toUpperCase(),
      path,
      isPublic: security.length === 0,
      queries: parameters.filter((parameter) => parameter.in === 'query'),
      headers: parameters.filter((parameter) => parameter.in === 'header').map(({ name }) => name),
      fields: Object.keys(requestBody?.content['application/json']?.schema.properties ?? {}),
    })),
  );
}

function unzipped(bytes) {
  const parts = [];
  for (let at = 0; (at = bytes.indexOf(ZIP_DIRECTORY_ENTRY, at + 1)) > 0;) {
    const header = bytes.readUInt32LE(at + 42);
    const start = header + 30 + bytes.readUInt16LE(header + 26) + bytes.readUInt16LE(header + 28);
    const data = bytes.subarray(start, start + bytes.readUInt32LE(at + 20));
    parts.push(bytes.readUInt16LE(at + 10) === 0 ? data : inflateRawSync(data));
  }
  return parts.join('\n');
}

/** The text in an answer, also when it is a workbook or a PDF that the server made. */
export async function readableText({ bytes, headers }) {
  if (headers['content-type']?.includes('spreadsheetml')) return unzipped(bytes);
  if (!bytes.includes('%%EOF')) return bytes.toString();
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
}
