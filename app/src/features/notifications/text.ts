import { translated } from '@island-ride/core/language';

export const notificationsText = translated({
  en: {
    title: 'Notifications',
    none: 'No notifications yet',
    noneHint: 'News of your rides, tours and orders will show here.',
    unread: 'New',
    readAll: 'Mark all as read',
    pushOff: 'Notifications are off, so you hear of changes only while the app is open.',
    turnOn: 'Turn on notifications',
    channels: {
      bookings: 'Booking updates',
      chat: 'Chat messages',
      offers: 'Ride offers',
      emergencies: 'Emergencies',
    },
  },
  es: {
    title: 'Notificaciones',
    none: 'Aún no hay notificaciones',
    noneHint: 'Aquí verás las novedades de tus viajes, tours y pedidos.',
    unread: 'Nueva',
    readAll: 'Marcar todas como leídas',
    pushOff: 'Las notificaciones están desactivadas: solo verás los cambios con la app abierta.',
    turnOn: 'Activar notificaciones',
    channels: {
      bookings: 'Novedades de reservas',
      chat: 'Mensajes de chat',
      offers: 'Ofertas de viaje',
      emergencies: 'Emergencias',
    },
  },
});
