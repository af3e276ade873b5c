export const dictation = {
  start: 'Dictar',
  stop: 'Detener dictado',
  listening: 'Escuchando…',
  failures: {
    permissionRefused:
      'El dictado necesita permiso para usar el micrófono y el reconocimiento de voz.',
    languageNotOnDevice:
      'Tu voz nunca sale de este teléfono, que aún no tiene instalado el español. En un iPhone, añádelo en General › Teclado › Dictado. En Android, en Sistema › Idiomas › Reconocimiento de voz en el dispositivo.',
    unsupported:
      'Este teléfono no puede reconocer la voz sin enviarla a internet, así que el dictado está desactivado. Puedes escribir o pegar el texto.',
    nothingHeard: 'No se oyó nada. Inténtalo de nuevo más cerca del micrófono.',
    failed: 'El dictado se interrumpió. Inténtalo de nuevo.',
  },
};
