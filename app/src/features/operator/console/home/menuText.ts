import { translated } from '@island-ride/core/language';

export const menuText = translated({
  en: {
    groups: { rides: 'Rides', selling: 'Store and tours', people: 'People', setup: 'Set-up' },
    orders: { title: 'Orders', detail: 'Prepare, deliver, or take one by phone' },
    products: { title: 'Products', detail: 'Prices, stock and photos' },
    slots: { title: 'Guest lists', detail: 'Coming slots, check-in and payment' },
    tours: { title: 'Tours', detail: 'What is on offer, and when' },
    drivers: { title: 'Drivers', detail: 'Approvals and vehicles' },
    accounts: { title: 'Accounts', detail: 'Riders, operators and suspensions' },
    fares: { title: 'Fares', detail: 'Rates and the delivery fee' },
    tariff: { title: 'Tariff', detail: 'Fixed fares between zones' },
    places: { title: 'Places', detail: 'What riders find in search' },
    office: { title: 'Office', detail: 'Phone, address and hours' },
    reviewers: { title: 'App store reviewers', detail: 'Sign-ins for Apple and Google' },
    log: { title: 'Log of changes', detail: 'Which operator changed what' },
  },
  es: {
    groups: { rides: 'Viajes', selling: 'Tienda y tours', people: 'Personas', setup: 'Ajustes' },
    orders: { title: 'Pedidos', detail: 'Prepara, entrega o toma uno por teléfono' },
    products: { title: 'Productos', detail: 'Precios, existencias y fotos' },
    slots: { title: 'Listas de asistentes', detail: 'Próximas salidas, llegadas y pagos' },
    tours: { title: 'Tours', detail: 'Qué se ofrece y cuándo' },
    drivers: { title: 'Conductores', detail: 'Aprobaciones y vehículos' },
    accounts: { title: 'Cuentas', detail: 'Pasajeros, operadores y suspensiones' },
    fares: { title: 'Tarifas', detail: 'Precios y costo de envío' },
    tariff: { title: 'Tarifario', detail: 'Precios fijos entre zonas' },
    places: { title: 'Lugares', detail: 'Lo que los pasajeros encuentran al buscar' },
    office: { title: 'Oficina', detail: 'Teléfono, dirección y horario' },
    reviewers: { title: 'Revisores de las tiendas', detail: 'Accesos para Apple y Google' },
    log: { title: 'Registro de cambios', detail: 'Qué cambió cada operador' },
  },
});
