import { translated } from '@island-ride/core/language';

export const recordsText = translated({
  en: {
    search: 'Reference, name or phone',
    searchHint: 'Try the start of a name, or the number’s seven digits.',
    show: 'Show',
    none: 'No rides to show',
    noneHint: 'Rides appear here once they are booked.',
    status: 'Status',
    driver: 'Driver',
    fare: 'Fare',
    export: 'Export rides',
    exportHint: 'Every ride whose pickup falls on these days, as a spreadsheet.',
    from: 'First day',
    to: 'Last day',
    period: 'Period',
    days: (count: number) => `${count} days`,
    day: 'Day',
    completed: 'Rides',
    unmatched: 'No taxi',
    takings: 'Takings',
    meaning:
      'Rides are those completed, and takings their fares, paid or not. “No taxi” counts the requests that no driver took in time.',
    chart:
      'Chart of rides, requests with no taxi and takings by day. The table below has its figures.',
  },
  es: {
    search: 'Referencia, nombre o teléfono',
    searchHint: 'Prueba con el inicio de un nombre o con los siete dígitos del número.',
    show: 'Mostrar',
    none: 'No hay viajes que mostrar',
    noneHint: 'Los viajes aparecen aquí al reservarse.',
    status: 'Estado',
    driver: 'Conductor',
    fare: 'Tarifa',
    export: 'Exportar viajes',
    exportHint: 'Todos los viajes con recogida en estos días, en una hoja de cálculo.',
    from: 'Primer día',
    to: 'Último día',
    period: 'Periodo',
    days: (count) => `${count} días`,
    day: 'Día',
    completed: 'Viajes',
    unmatched: 'Sin taxi',
    takings: 'Ingresos',
    meaning:
      'Cuentan los viajes completados y sus tarifas, pagadas o no. «Sin taxi» son las solicitudes que caducaron sin conductor.',
    chart:
      'Gráfico de viajes, solicitudes sin taxi e ingresos por día. Las cifras están en la tabla de abajo.',
  },
});
