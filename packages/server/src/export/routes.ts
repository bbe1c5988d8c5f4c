import { languageQuerySchema } from '@anouta/core';
import { requireMember } from '../accounts/access';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/http-app';
import { exportFamily } from './export-rules';

export function registerExportRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/families/current/export', {
    schema: {
      summary: "Download the family's data as a ZIP archive",
      querystring: languageQuerySchema,
    },
    exposeHeadRoute: false,
    handler: async (request, reply) => {
      const member = await requireMember(context, request);
      const archive = await exportFamily(context, member, request.query.language);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="anouta-album.zip"')
        .send(archive);
    },
  });
}
