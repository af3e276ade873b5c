export const home = {
  daily: 'Cita del día',
  shuffled: 'De tu cuaderno',
  shuffle: 'Otra al azar',
  backToDaily: 'Volver a la cita de hoy',
  onlyOne: 'Solo hay una cita guardada',
  empty: {
    title: 'Guarda las frases que te marcan',
    message:
      'Escribe o dicta una cita y cada mañana te esperará una aquí. Todo se queda en tu teléfono.',
    action: 'Guarda tu primera cita',
    import: 'Importar subrayados',
  },
  allLeftOut: {
    title: 'Hoy no hay cita',
    message:
      'Todas tus citas están excluidas de la cita del día. Aun así puedes sacar una al azar.',
  },
  draft: 'Tienes una cita sin guardar: «{{text}}»',
  continueDraft: 'Continuar',
};
