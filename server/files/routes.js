import { z } from 'zod';
import { ATTACHMENT_TYPES, field, REGISTRAR_ROLES } from '#rules';
import { sendDownload } from '../http/download.js';
import { loadFile, storeFile } from './files.js';

export default function fileRoutes(route, core) {
  route.post(
    '/files',
    {
      summary: 'Upload a photo, PDF or Word document, to attach to a permit, a qualification or a paper',
      roles: [...REGISTRAR_ROLES, 'issuer', 'contractor_supervisor'],
      query: z.object({ name: field.text('file name') }),
      upload: Object.values(ATTACHMENT_TYPES),
      status: 201,
    },
    ({ user, query, body }) => core.write(user, (tx) => storeFile(tx, { name: query.name, bytes: body })),
  );

  route.get('/files/:id', { summary: 'Download a file' }, async ({ user, params }, reply) =>
    sendDownload(reply, await core.read(user, (scope) => loadFile(scope, params.id))),
  );
}
