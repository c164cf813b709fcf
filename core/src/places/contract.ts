export const placesContract = {};
