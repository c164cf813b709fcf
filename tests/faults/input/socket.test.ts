import { ClientMessage, MAX_SOCKET_MESSAGE_BYTES, SESSION_REFUSED } from '@island-ride/core/api';
import { SECOND } from '@island-ride/core/time';
import { expect } from 'vitest';
import { rideAt } from '../../support/rides';
import { everythingStored } from '../../support/stored';
import { test } from '../../support/test';
import { branchesOf, sampleOf, shapeOf } from './samples';
import { malformedJson, spoil, toJson } from './spoiling';

const [NOT_UTF8, TOO_BIG] = [1007, 1009];

test('every bad socket message is refused, and is neither stored nor passed on', async ({
  world,
}) => {
  const { rider, driver, id } = await rideAt(world, 'in_progress');
  const room = `ride:${id}`;
  await world.pass(SECOND);
  const watching = await world.socket(rider, [room]);
  const stored = await everythingStored(world);

  const samples = branchesOf(shapeOf(ClientMessage)).flatMap((shape) => {
    const sample = sampleOf(ClientMessage, { token: driver.token, room }, shape);
    return (shape.properties.type.enum ?? [sample.type]).map((type) => ({ ...sample, type }));
  });
  const spoiled = samples.flatMap((sample) => [...spoil(ClientMessage, sample)]);
  const malformed = samples.flatMap((sample) =>
    Object.entries(malformedJson(sample, MAX_SOCKET_MESSAGE_BYTES)),
  );
  expect(samples.map(({ type }) => type)).toEqual(
    expect.arrayContaining(['auth', 'join', 'leave', 'location']),
  );

  /** The messages that answer one, or the code with which the socket is closed. */
  let socket;
  async function answerTo(data) {
    socket ??= await world.socket(driver);
    socket.link.send(data, { binary: false });
    const answer = await Promise.race([socket.drain(), socket.closed]);
    if (Array.isArray(answer)) return answer.map(({ code, type }) => code ?? type).join();
    socket = undefined;
    return answer;
  }

  const invalid = spoiled
    .filter(({ isValid }) => !isValid)
    .map(({ fault, input }) => [fault, toJson(input)]);
  for (const [fault, data] of [...invalid, ...malformed]) {
    expect(await answerTo(data), fault).toBeOneOf(['INVALID_INPUT', SESSION_REFUSED, NOT_UTF8]);
  }
  for (const sample of samples) {
    expect(await answerTo(toJson(sample).padEnd(MAX_SOCKET_MESSAGE_BYTES + 1))).toBe(TOO_BIG);
  }
  await world.pass(SECOND);
  expect(await watching.drain()).toEqual([]);
  expect(await everythingStored(world)).toEqual(stored);

  // Fixes are stored in batches, so one that the database refused would hold up every driver's.
  for (const { input } of spoiled.filter(({ isValid }) => isValid)) await answerTo(toJson(input));
  await world.pass(SECOND);
  expect(world.logs.filter(({ level }) => level >= 50)).toEqual([]);
});
