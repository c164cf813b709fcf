const { pathToFileURL } = require('node:url');
const { testEnvironment } = require('jest-expo/jest-preset');
const WebSocket = require('ws');

const PhoneEnvironment = require(testEnvironment);

let loading;

/** The screens run in Jest's imitation of a phone. The server and the network stay in real Node. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const { tsImport } = await import('tsx/esm/api');
    loading ??= tsImport('../../support/world.ts', pathToFileURL(__filename).href);
    const { startWorld } = await loading;
    this.global.node = { startWorld, fetch, WebSocket };
  }
};
