import { NAMES } from '../../../contract/names';

export const common = {
  shareAsLink: 'Compartilhar por link',
  exportQuotes: 'Exportar citações',
  pages: {
    links: 'Links compartilhados',
    reading: 'Suas leituras',
  },
  linkGains: {
    title_one: 'Mostrar mais em um link publicado?',
    title_other: 'Mostrar mais em {{count, number}} links publicados?',
    message_one:
      'Isso adiciona conteúdo à página deste link: {{names}}. Quem tiver o link vai ver.',
    message_other:
      'Isso adiciona conteúdo às páginas destes links: {{names}}. Quem tiver os links vai ver.',
    confirm: 'Continuar e compartilhar',
  },
  recovered: 'Seu caderno foi reparado',
  notOpened: 'Não foi possível abrir seu caderno',
  stop: 'Parar',
  saving: 'Salvando…',
  failed: 'Não foi possível concluir',
  rename: 'Renomear',
  recoverable: 'Você pode recuperá-lo por 30 dias em Excluídos recentemente.',
  appName: 'Frasario',
  save: 'Salvar',
  cancel: 'Cancelar',
  back: 'Voltar',
  close: 'Fechar',
  done: 'Pronto',
  ok: 'Entendi',
  edit: 'Editar',
  delete: 'Excluir',
  undo: 'Desfazer',
  undone: 'Alteração desfeita',
  retry: 'Tentar de novo',
  more: 'Mais ações',
  clear: 'Limpar',
  remove: 'Remover {{name}}',
  openSettings: 'Abrir os ajustes do sistema',
  addQuote: 'Adicionar citação',
  noBook: 'Sem livro',
  page: 'p. {{page}}',
  favorite: 'Favorita',
  loading: 'Abrindo seu caderno',
  quoteCount_one: '{{count, number}} citação',
  quoteCount_other: '{{count, number}} citações',
  bookCount_one: '{{count, number}} livro',
  bookCount_other: '{{count, number}} livros',
  characterCount_one: '{{count, number}} personagem',
  characterCount_other: '{{count, number}} personagens',
  tabs: {
    home: 'Início',
    library: 'Biblioteca',
    search: 'Buscar',
    settings: 'Ajustes',
  },
  ...NAMES.pt,
  unsaved: {
    title: 'Descartar as alterações?',
    message: 'O que você alterou aqui não foi salvo.',
    discard: 'Descartar',
    keep: 'Continuar editando',
  },
  gone: {
    title: 'Isto não está mais no seu caderno',
    message:
      'Foi mesclado ou excluído. O que você exclui fica 30 dias em Excluídos recentemente, em Ajustes.',
  },
  crash: {
    title: 'Algo falhou nesta tela',
    message: 'Seu caderno está a salvo. Volte e tente de novo.',
  },
  errors: {
    tagExists: 'Já existe uma etiqueta chamada “{{name}}”.',
    needSameSeries:
      'Um personagem só pode estar em vários livros se eles forem da mesma série. Primeiro dê a eles o mesmo nome de série.',
    badNumber: 'Digite um número, como 2 ou 2,5.',
    badRating: 'A avaliação vai de 0 a 5 estrelas.',
    required: 'Preencha este campo.',
    tooLong_one:
      'Há {{count, number}} caractere a mais. O limite é {{max, number}}.',
    tooLong_other:
      'Há {{count, number}} caracteres a mais. O limite é {{max, number}}.',
    diskFull:
      'O celular está sem espaço, por isso nada foi salvo. Libere um pouco e tente de novo.',
    unexpected: 'Não deu certo. Tente de novo.',
  },
};
