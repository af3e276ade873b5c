export const characters = {
  title: 'Personagem',
  new: 'Novo personagem',
  edit: 'Editar personagem',
  fields: {
    name: 'Nome',
    otherNames: 'Outros nomes',
    otherNamesHint: 'Um apelido ou um título',
    role: 'Papel',
    notes: 'Notas',
  },
  alsoCalled: 'Também: {{names}}',
  appearsIn: 'Aparece em',
  noQuotes:
    'Escolha este personagem ao editar uma citação, e ela aparecerá aqui.',
  link: {
    action: 'Vincular a outro livro',
    none: 'Não há outro livro para vincular',
    how: 'Um personagem só é compartilhado dentro de uma série. Dê a outro livro o mesmo nome de série e vincule-o aqui.',
  },
  unlink: {
    action: 'Remover de um livro',
    title: 'Remover {{name}} de “{{title}}”?',
    message: 'Este personagem será removido das citações desse livro.',
    confirm: 'Remover',
    done: 'Removido do livro',
  },
  merge: {
    action: 'Mesclar com outro personagem',
    filter: 'Filtrar personagens',
    none: 'Nenhum outro personagem encontrado.',
    title: 'Mesclar {{duplicate}} com {{kept}}?',
    message:
      '{{kept}} fica com as citações, os livros, as notas e os nomes dos dois.',
    refused: 'Ainda não é possível mesclar',
    confirm: 'Mesclar',
    done: 'Personagens mesclados',
  },
  delete: {
    title: 'Excluir {{name}}?',
    message: 'As citações continuam no seu caderno.',
    done: 'Personagem excluído',
  },
};
