import { type Contract, listRoutes } from '@island-ride/core/api';
import { refusals, type RouteSpec } from '@island-ride/core/protocol';
import { type AnyProcedureContract, oc } from '@orpc/contract';
import { openapi, OpenAPIGenerator } from '@orpc/openapi';
import { sql } from 'kysely';
import type { Db } from '../db';
import type { Settings } from '../settings';
import type { Handlers } from './handlers';

function describeRoute({
  access,
  method,
  path,
  summary,
  input,
  output,
}: RouteSpec): AnyProcedureContract {
  const addressed = oc.meta(
    openapi({
      method,
      path,
      summary,
      description: `Access: ${access}.`,
      successStatus: output ? 200 : 204,
      spec: (operation) => (access === 'anyone' ? { ...operation, security: [] } : operation),
    }),
  );
  const withInput = input ? addressed.input(input) : addressed;
  return output ? withInput.output(output) : withInput;
}

function describeApi(publicUrl: string): Promise<object> {
  const contract = Object.fromEntries(
    listRoutes().map((route) => [route.keys.join('.'), describeRoute(route)]),
  );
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
