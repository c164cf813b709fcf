import type { Translated } from '../language';

export interface LoggedField extends Translated<string> {
  /** How its values are worded. By default they are shown as they were typed. */
  kind?: 'amount' | 'yesOrNo' | 'time' | 'phone' | 'photo' | 'fulfilment' | 'payment' | 'placeKind';
}

const FIELDS: Record<string, LoggedField> = {
  active: { en: 'For sale', es: 'A la venta', kind: 'yesOrNo' },
  address: { en: 'Address', es: 'Dirección' },
  airportSurcharge: { en: 'Airport surcharge', es: 'Recargo de aeropuerto', kind: 'amount' },
  aliases: { en: 'Other names', es: 'Otros nombres' },
  approximate: { en: 'Approximate pin', es: 'Marcador aproximado', kind: 'yesOrNo' },
  base: { en: 'Base fare', es: 'Tarifa base', kind: 'amount' },
  capacity: { en: 'Seats', es: 'Plazas' },
  category: { en: 'Category', es: 'Categoría' },
  deliveryFee: { en: 'Delivery fee', es: 'Costo de envío', kind: 'amount' },
  description: { en: 'Description', es: 'Descripción' },
  durationMin: { en: 'Minutes', es: 'Minutos' },
  fulfilment: { en: 'Delivery or pickup', es: 'Entrega o recogida', kind: 'fulfilment' },
  fullName: { en: 'Name', es: 'Nombre' },
  hidden: { en: 'Hidden from search', es: 'Oculto en la búsqueda', kind: 'yesOrNo' },
  hours: { en: 'Opening hours', es: 'Horario' },
  island: { en: 'Island', es: 'Isla' },
  kind: { en: 'Kind', es: 'Tipo', kind: 'placeKind' },
  lines: { en: 'Items', es: 'Artículos' },
  meetAddress: { en: 'Meeting point', es: 'Punto de encuentro' },
  meetLat: { en: 'Latitude of the meeting point', es: 'Latitud del punto de encuentro' },
  meetLon: { en: 'Longitude of the meeting point', es: 'Longitud del punto de encuentro' },
  minimum: { en: 'Minimum fare', es: 'Tarifa mínima', kind: 'amount' },
  minutes: { en: 'Minutes', es: 'Minutos' },
  name: { en: 'Name', es: 'Nombre' },
  nevis: { en: 'From Nevis', es: 'Desde Nevis' },
  paymentMethod: { en: 'Payment', es: 'Pago', kind: 'payment' },
  perKm: { en: 'Per km', es: 'Por km', kind: 'amount' },
  perMin: { en: 'Per minute', es: 'Por minuto', kind: 'amount' },
  phone: { en: 'Phone', es: 'Teléfono', kind: 'phone' },
  photoUrl: { en: 'Photo', es: 'Foto', kind: 'photo' },
  pin: { en: 'Pin', es: 'Marcador' },
  price: { en: 'Price', es: 'Precio', kind: 'amount' },
  pricePerPerson: { en: 'Price per person', es: 'Precio por persona', kind: 'amount' },
  seats: { en: 'Passenger seats', es: 'Asientos para pasajeros' },
  startsAt: { en: 'Start', es: 'Inicio', kind: 'time' },
  stKitts: { en: 'From St Kitts', es: 'Desde St Kitts' },
  stock: { en: 'Stock', es: 'Existencias' },
  title: { en: 'Title', es: 'Título' },
  total: { en: 'Total', es: 'Total', kind: 'amount' },
  vehicleMake: { en: 'Vehicle', es: 'Vehículo' },
  vehiclePlate: { en: 'Plate', es: 'Placa' },
};

/** By the name that a change is logged under. The tariff's come already worded, by their zones. */
export const LOGGED_FIELDS = new Map(Object.entries(FIELDS));
