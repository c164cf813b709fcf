export const photosContract = {};
