export const links = {
  new: 'Novo link',
  edit: 'Editar link',
  publish: 'Publicar',
  update: 'Atualizar a página',
  review: 'Revisar e publicar',
  saved: 'Link salvo',
  copy: 'Copiar link',
  copied: 'Link copiado',
  send: 'Enviar',
  qrCode: 'Código QR',
  linkFor: 'Link para {{name}}',
  anyoneCanOpen:
    'Qualquer pessoa com este link pode abri-lo no navegador, sem instalar nada.',
  createdOn: 'Criado em {{date}}',
  publishedOn: 'Última publicação: {{date}}',
  neverPublished: 'Ainda não publicado',
  lastDay: 'Último dia: {{date}}',
  andMore_one: '{{names}} e mais {{count, number}}',
  andMore_other: '{{names}} e mais {{count, number}}',
  stillOnline_one:
    'A página de um link excluído ainda está no ar. Ela sai assim que houver conexão com o servidor.',
  stillOnline_other:
    'As páginas de {{count, number}} links excluídos ainda estão no ar. Elas saem assim que houver conexão com o servidor.',
  empty: {
    title: 'Compartilhe o que você lê',
    message:
      'Crie um link para cada pessoa e escolha o que ele mostra. Ele se atualiza sozinho e você pode excluí-lo quando quiser.',
  },
  noServer: {
    title: 'Esta versão não tem links',
    message:
      'Esta cópia do Frasario foi criada sem o endereço de um servidor de links. Você ainda pode enviar uma citação como imagem ou exportar suas citações.',
  },
  libraryName: {
    title: 'Dê um nome à sua biblioteca',
    label: 'Nome da biblioteca',
    hint: 'O título das suas páginas',
    untitled: 'Uma biblioteca de citações',
  },
  status: {
    published: 'Publicado',
    publishing: 'Publicando…',
    waiting: 'Aguardando conexão',
    error: 'Não foi possível publicar',
    expired: 'Expirado',
    paused: 'Falta sua confirmação',
    draft: 'Rascunho',
  },
  notes: {
    behind: 'Até a conexão voltar, a página mostra o mesmo que antes.',
    notOpenYet:
      'Você já pode enviar o link. A página abre quando a conexão voltar.',
    expired:
      'A página não abre mais. Para reabri-la, edite o link e escolha uma data futura.',
    paused:
      'Este link veio de um backup ou de uma recuperação. A página ainda pode estar no ar, e nada é enviado a ela até você revisá-lo.',
  },
  delete: {
    action: 'Excluir link',
    title: 'Excluir o link para {{name}}?',
    message:
      'A página é apagada e o endereço nunca mais abre. Não é possível desfazer.',
    fromBackup:
      'Ele veio de um backup. Se for de outra pessoa, remova-o só deste celular. Não é possível desfazer a exclusão da página.',
    withPage: 'Excluir link e página',
    onlyHere: 'Remover só deste celular',
    done: 'Link excluído',
  },
  recipient: 'Para quem é?',
  recipientHint: 'Só você vê este nome',
  scopes: {
    title: 'O que compartilhar',
    all: 'Toda a biblioteca',
    lists: 'Algumas listas',
    books: 'Alguns livros',
  },
  scopeHints: {
    all: 'Inclusive o que você adicionar depois',
    lists: 'Acompanha as mudanças delas',
    books: 'Só os que você escolher',
  },
  choose: {
    lists: 'Escolher listas',
    books: 'Escolher livros',
    noLists:
      'Você ainda não tem listas. Crie uma em Biblioteca ou compartilhe alguns livros.',
  },
  gone: {
    lists: 'As listas não existem mais, então ele não mostra nada',
    books: 'Os livros não existem mais, então ele não mostra nada',
    tags: 'As etiquetas não existem mais, então ele não mostra nada',
    stopBook: 'Um livro excluído',
  },
  alsoShow: 'Mostrar também',
  showComments: 'Comentários',
  showReviews: 'Resenhas',
  showCharacters: 'Personagens',
  favoritesOnly: 'Só favoritas',
  limits: {
    title: 'Limites',
    hint: 'Spoilers, favoritas, etiquetas, validade',
  },
  stop: {
    title: 'Até uma página',
    hint: 'Sem spoilers para quem ainda está lendo',
    whichBook: 'Que livro a pessoa está lendo?',
    none: 'Sem limite de página',
    page: 'Última página lida',
    explained:
      'Ficam no seu celular as citações posteriores, as sem página ou sem livro, sua resenha, os volumes seguintes, os papéis e os personagens ainda não citados.',
    summary: '{{title}}, até a p. {{page}}',
  },
  tags: {
    title: 'Etiquetas',
    any: 'Com ou sem etiquetas',
    filter: 'Filtrar etiquetas',
    none: 'Coloque etiquetas em algumas citações para compartilhar só essas.',
    noMatch: 'Nenhuma etiqueta corresponde. Tente parte do nome.',
  },
  expiry: {
    title: 'Expira',
    never: 'Nunca',
    inDays_one: 'Em {{count, number}} dia',
    inDays_other: 'Em {{count, number}} dias',
    explained:
      'Escolha o último dia em que a página abre. Depois disso, o servidor a apaga.',
    previousMonth: 'Mês anterior',
    nextMonth: 'Próximo mês',
  },
  preview: {
    action: 'Revisar',
    title: 'O que sai do seu celular',
    loading: 'Preparando a prévia',
    sent: 'Na página',
    kept: 'Fica no seu celular',
    heldBack: '{{heldBack}}, pelos limites do link ou por “Nunca compartilhar”',
    alwaysKept:
      'Para quem é o link, suas etiquetas e datas, e tudo o que não aparece abaixo',
    nothing:
      'Por enquanto, a página ficaria vazia. Volte para escolher mais ou publique assim: as citações que se encaixarem vão aparecer conforme você as salvar.',
    checkSeries:
      'Este link veio de um backup e vai só até certa página de um livro. Se a série desse livro mudou, ele pode mostrar um volume que antes ocultava. Confira os livros abaixo.',
    covers_one: '{{count, number}} capa',
    covers_other: '{{count, number}} capas',
    comments_one: '{{count, number}} comentário',
    comments_other: '{{count, number}} comentários',
    reviews_one: '{{count, number}} resenha',
    reviews_other: '{{count, number}} resenhas',
  },
  errors: {
    noBooks: 'Escolha pelo menos um livro.',
    noLists: 'Escolha pelo menos uma lista.',
    badPage: 'Digite só o número da página.',
    pastDate: 'Essa data já passou. Escolha hoje ou uma data futura.',
    stopBookGone:
      'O livro que marca o limite deste link não está mais no seu caderno. Escolha outro livro ou remova o limite.',
    unreachable:
      'Não foi possível atualizar a página. O Frasario vai continuar tentando sozinho.',
    tooLarge:
      'É mais do que cabe em uma página. Compartilhe menos livros ou divida-os em vários links.',
    refused:
      'O servidor não aceitou esta página ({{field}}). Atualize o Frasario e tente de novo.',
    notOwner:
      'O servidor não reconhece este link como seu. Exclua-o e crie um novo.',
    takenDown:
      'Esta página saiu do ar e o endereço não abre mais. Publique de novo para receber outro endereço.',
  },
};
