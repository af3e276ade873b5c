export const reminder = {
  title: 'Tu cita del día está lista',
  channel: 'Recordatorio diario',
};
