import { translated } from '@island-ride/core/language';

export const driversText = translated({
  en: {
    driving: 'Driving',
    apply: 'Apply to drive',
    applyHint: 'Get rides for your taxi',
    applyAgain: 'Apply again',
    start: 'Start driving',
    changeVehicle: 'Change vehicle',
    yourVehicle: 'Your vehicle',
    howItWorks:
      'The office checks every driver and vehicle. Once you are approved, the Drive tab appears.',
    needsApprovalAgain: 'A changed vehicle needs approval again. You cannot go online until then.',
    make: 'Vehicle',
    makeHint: 'Colour, make and model, for riders to spot',
    plate: 'Plate',
    plateHint: 'Taxi plates begin with T or TA',
    seats: 'Passenger seats',
    seatCount: (seats: number): string => (seats === 1 ? '1 seat' : `${seats} seats`),
    send: 'Send for approval',
    status: {
      pending: 'Waiting for approval',
      approved: 'Approved',
      rejected: 'Not approved',
      suspended: 'Suspended',
    },
    statusHint: {
      pending: 'The office is checking your application, and will let you know.',
      rejected: 'Ask the office what is missing, then apply again.',
      suspended: 'You cannot take rides for now. Please speak to the office.',
    },
  },
  es: {
    driving: 'Conducir',
    apply: 'Solicitar ser conductor',
    applyHint: 'Recibe viajes para tu taxi',
    applyAgain: 'Volver a solicitar',
    start: 'Empezar a conducir',
    changeVehicle: 'Cambiar de vehículo',
    yourVehicle: 'Tu vehículo',
    howItWorks:
      'La oficina revisa cada conductor y vehículo. Cuando te apruebe, aparecerá la pestaña Conducir.',
    needsApprovalAgain:
      'Un cambio de vehículo debe aprobarse de nuevo. Hasta entonces no podrás conectarte.',
    make: 'Vehículo',
    makeHint: 'Color, marca y modelo, para que te reconozcan',
    plate: 'Placa',
    plateHint: 'Las placas de taxi empiezan por T o TA',
    seats: 'Asientos para pasajeros',
    seatCount: (seats) => (seats === 1 ? '1 asiento' : `${seats} asientos`),
    send: 'Enviar para aprobación',
    status: {
      pending: 'Pendiente de aprobación',
      approved: 'Aprobado',
      rejected: 'No aprobado',
      suspended: 'Suspendido',
    },
    statusHint: {
      pending: 'La oficina está revisando tu solicitud y te avisará.',
      rejected: 'Pregunta en la oficina qué falta y vuelve a solicitarlo.',
      suspended: 'Por ahora no puedes aceptar viajes. Habla con la oficina.',
    },
  },
});
