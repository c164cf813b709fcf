import { type Contract, contract } from '@island-ride/core/api';
import { refusals } from '@island-ride/core/protocol';
import { OpenAPIGenerator } from '@orpc/openapi';
import { sql } from 'kysely';
import type { Db } from '../db';
import type { Settings } from '../settings';
import type { Handlers } from './handlers';

function describeApi(publicUrl: string): Promise<object> {
  return new OpenAPIGenerator().generate(contract, {
    version: '3.1.1',
    base: {
      info: { title: 'Island Ride Booking', version: '1' },
      servers: [{ url: publicUrl }],
      security: [{ session: [] }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
}

export function serviceRoutes(db: Db, { publicUrl }: Settings): Handlers<Contract['service']> {
  let description: Promise<object> | undefined;
  return {
    async health() {
      await sql`select`.execute(db).catch(() => {
        throw refusals.UNAVAILABLE();
      });
      return { status: 'ok' };
    },
    openapi: () => (description ??= describeApi(publicUrl)),
  };
}
