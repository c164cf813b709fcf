export function fakeFiles() {
  return {
    pickPhoto: jest.fn(async () => null),
    pickSpreadsheet: jest.fn(async () => null),
    save: jest.fn(async () => undefined),
  };
}
