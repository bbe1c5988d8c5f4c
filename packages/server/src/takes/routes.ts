import {
  createFamilySongRequestSchema,
  humTakeRequestSchema,
  songDetailSchema,
  songParamsSchema,
  sungTakeQuerySchema,
  takeAnalysisSchema,
  takeListSchema,
  takeSchema,
  uuidParamsSchema,
} from '@anouta/core';
import { z } from 'zod';
import { requireMember } from '../accounts/access';
import type { ServerContext, Subsystems } from '../context';
import type { HttpApp } from '../http/http-app';
import { NO_CONTENT } from '../http/open-api';
import { sendMedia } from '../http/send-media';
import { CLIP_UPLOAD, readClip } from '../search/read-clip';
import { addFamilySong, deleteFamilySong } from './family-song-rules';
import { getRecording } from './recording-rules';
import { addHumTake, addSungTake, analyzeTake, deleteTake, listTakes } from './take-rules';

export function registerTakeRoutes(
  app: HttpApp,
  context: ServerContext,
  { recognizer }: Subsystems,
): void {
  app.post('/songs', {
    schema: {
      summary: 'Add a song for the family',
      body: createFamilySongRequestSchema,
      response: { 200: songDetailSchema },
    },
    handler: async (request) =>
      addFamilySong(context, await requireMember(context, request), request.body),
  });

  app.delete('/songs/:id', {
    schema: {
      summary: 'Delete a song that the family added',
      params: songParamsSchema,
      response: NO_CONTENT,
    },
    handler: async (request, reply) => {
      await deleteFamilySong(context, await requireMember(context, request), request.params.id);
      reply.status(204);
    },
  });

  app.post('/takes/analysis', {
    schema: {
      ...CLIP_UPLOAD,
      summary: 'The tune that is heard in a clip. Stores nothing',
      response: { 200: takeAnalysisSchema },
    },
    handler: async (request) =>
      analyzeTake(recognizer, await requireMember(context, request), await readClip(request)),
  });

  app.get('/songs/:id/takes', {
    schema: {
      summary: "The family's takes of a song, latest first",
      params: songParamsSchema,
      response: { 200: takeListSchema },
    },
    handler: async (request) =>
      listTakes(context, await requireMember(context, request), request.params.id),
  });

  app.post('/songs/:id/takes', {
    schema: {
      ...CLIP_UPLOAD,
      summary: 'Teach a song by singing it',
      params: songParamsSchema,
      querystring: sungTakeQuerySchema,
      response: { 200: takeSchema },
    },
    handler: async (request) =>
      addSungTake(context, recognizer, await requireMember(context, request), {
        ...request.query,
        songId: request.params.id,
        clip: await readClip(request),
      }),
  });

  app.post('/songs/:id/takes/from-hum', {
    schema: {
      summary: 'Keep the pitch line of a search as a take',
      params: songParamsSchema,
      body: humTakeRequestSchema,
      response: { 200: takeSchema },
    },
    handler: async (request) =>
      addHumTake(context, await requireMember(context, request), request.params.id, request.body),
  });

  app.delete('/takes/:id', {
    schema: {
      summary: 'Delete a take and its recording',
      params: uuidParamsSchema,
      response: NO_CONTENT,
    },
    handler: async (request, reply) => {
      await deleteTake(context, await requireMember(context, request), request.params.id);
      reply.status(204);
    },
  });

  app.get('/takes/:id/recording', {
    schema: {
      summary: "A take's recording, from its signed URL",
      security: [],
      params: uuidParamsSchema,
      querystring: z.object({ token: z.string().default('') }),
    },
    handler: async (request, reply) =>
      sendMedia(
        request,
        reply,
        await getRecording(context, request.params.id, request.query.token),
        'private, no-store',
      ),
  });
}
