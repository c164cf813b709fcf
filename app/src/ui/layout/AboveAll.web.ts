export const AboveAll = null;
