export function fakeFiles() {
  return {
    pickPhoto: jest.fn(async () => null),
    pickSpreadsheet: jest.fn(async () => null),
    clear: jest.fn(async () => undefined),
    save: jest.fn(async () => undefined),
  };
}
