export const dutyContract = {};
