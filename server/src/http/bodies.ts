import multipart from '@fastify/multipart';
import { refusals } from '@island-ride/core/protocol';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { parseJson } from '../input';

async function readForm(request: FastifyRequest): Promise<object> {
  const limits = {
    files: 1,
    fileSize: request.routeOptions.bodyLimit,
    fields: 10,
    fieldSize: 1024,
  };
  const fields = new Map<string, unknown>();
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
    } else {
      const bytes = new Uint8Array(await part.toBuffer());
      fields.set(part.fieldname, new File([bytes], part.filename, { type: part.mimetype }));
    }
  }
  return Object.fromEntries(fields);
}

/** A body is a JSON object, or a form where it holds a file. Each route states its own size limit. */
export async function readBodies(http: FastifyInstance): Promise<void> {
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (_: unknown, text: string) =>
    Promise.resolve(text || '{}').then(parseJson),
  );
  await http.register(multipart);
  http.addHook('preValidation', async (request) => {
    if (!request.isMultipart()) return;
    // The parser gives a status to a limit that is passed, but none to a form that is broken.
    request.body = await readForm(request).catch((error: unknown) => {
      const { statusCode, message } = error as FastifyError;
      throw statusCode ? error : refusals.INVALID_INPUT({ cause: message });
    });
  });
}
