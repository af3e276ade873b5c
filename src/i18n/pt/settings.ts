export const settings = {
  time: 'Horário',
  sections: {
    appearance: 'Aparência',
    morning: 'Toda manhã',
    notebook: 'Caderno',
    data: 'Seus dados',
  },
  theme: 'Tema',
  themes: {
    dark: 'Escuro',
    light: 'Claro',
    system: 'Do sistema',
  },
  language: 'Idioma',
  reminder: 'Lembrete diário',
  reminderTime: 'Horário do lembrete',
  reminderRefused:
    'As notificações do Frasario estão desativadas, por isso o lembrete continua desligado.',
  about: {
    title: 'Sobre',
    version: 'Versão {{version}}',
    tagline:
      'Um caderno particular para as citações dos seus livros. Sem conta, sem rastreamento e sem anúncios.',
    leaves: 'O que sai do seu celular e quando',
    covers: {
      title: 'Buscas de capas',
      text: 'O título de um livro vai para a Open Library enquanto você digita ou quando pede a capa.',
    },
    links: {
      title: 'Os links que você publica',
      text: 'Só o que um link mostra vai para o servidor, e é apagado de lá quando você exclui o link.',
    },
    rest: {
      title: 'Nada mais',
      text: 'O ditado e os lembretes funcionam no celular. Imagens, exportações e backups vão só para onde você os enviar. O caderno fica fora dos backups na nuvem, então exporte o seu próprio backup de vez em quando.',
    },
    credits: 'Créditos',
    openLibrary:
      'As capas e as sinopses vêm da Open Library, um projeto do Internet Archive.',
    fonts:
      'As fontes são Literata e Inter, dos autores de cada projeto, sob a SIL Open Font License 1.1. Os ícones são os Material Design Icons, da Pictogrammers, sob a licença Apache 2.0.',
  },
};
