import { translated } from '@island-ride/core/language';

export const stormText = translated({
  en: {
    otherCancelled: 'Your taxi on the other island was cancelled\nThis one is still booked.',
    cancelThisToo: 'Cancel this taxi too',
  },
  es: {
    otherCancelled: 'Se canceló tu taxi en la otra isla\nEste sigue reservado.',
    cancelThisToo: 'Cancelar también este taxi',
  },
});
