export const home = {
  daily: 'Citação do dia',
  shuffled: 'Do seu caderno',
  shuffle: 'Sortear outra',
  backToDaily: 'Voltar à citação de hoje',
  onlyOne: 'Só há uma citação salva',
  empty: {
    title: 'Guarde as frases que marcam você',
    message:
      'Digite ou dite uma citação, e toda manhã haverá uma aqui à sua espera. Tudo fica no seu celular.',
    action: 'Salve sua primeira citação',
    import: 'Importar destaques',
  },
  allLeftOut: {
    title: 'Hoje não há citação',
    message:
      'Todas as suas citações estão fora da citação do dia. Você ainda pode sortear uma.',
  },
  draft: 'Você tem uma citação não salva: “{{text}}”',
  continueDraft: 'Continuar',
};
