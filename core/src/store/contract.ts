export const storeContract = {};
