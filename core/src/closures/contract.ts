export const closuresContract = {};
