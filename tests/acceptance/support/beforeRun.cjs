const { pathToFileURL } = require('node:url');

module.exports = async () => {
  const { tsImport } = await import('tsx/esm/api');
  globalThis.databases = await tsImport(
    '../../support/databases.ts',
    pathToFileURL(__filename).href,
  );
  await globalThis.databases.setup();
};
