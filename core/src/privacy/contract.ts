export const privacyContract = {};
