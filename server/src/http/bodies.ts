import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { parseJson } from '../input';

/** A body is a JSON object, or a form where it holds a file. Each route states its own size limit. */
export async function readBodies(http: FastifyInstance): Promise<void> {
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (_: unknown, text: string) =>
    Promise.resolve(text || '{}').then(parseJson),
  );
  await http.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { files: 1, fields: 10, fieldSize: 1024 },
    async onFile(part) {
      const bytes = new Uint8Array(await part.toBuffer());
      Object.assign(part, { value: new File([bytes], part.filename, { type: part.mimetype }) });
    },
  });
}
