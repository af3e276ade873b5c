export const dictation = {
  start: 'Ditar',
  stop: 'Parar ditado',
  listening: 'Ouvindo…',
  failures: {
    permissionRefused:
      'O ditado precisa de permissão para usar o microfone e o reconhecimento de fala.',
    languageNotOnDevice:
      'Sua voz nunca sai deste celular, e o português ainda não está instalado nele. No iPhone, adicione em Geral › Teclado › Ditado. No Android, em Sistema › Idiomas › Reconhecimento de fala no dispositivo.',
    unsupported:
      'Este celular não reconhece a fala sem enviá-la pela internet, por isso o ditado está desativado. Você pode digitar ou colar o texto.',
    nothingHeard:
      'Não deu para ouvir nada. Tente de novo mais perto do microfone.',
    failed: 'O ditado foi interrompido. Tente de novo.',
  },
};
