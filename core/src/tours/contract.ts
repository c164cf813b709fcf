export const toursContract = {};
