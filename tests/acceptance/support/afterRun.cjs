module.exports = () => globalThis.databases.teardown();
