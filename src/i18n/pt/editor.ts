export const editor = {
  namesakeHere: {
    title: '{{name}} já está neste livro',
    message:
      'Se for o mesmo personagem, o que você escreveu vai para a página dele.',
    link: 'É o mesmo',
  },
  newTitle: 'Nova citação',
  editTitle: 'Editar citação',
  text: 'Citação',
  textHint: 'As palavras que você quer guardar',
  book: 'Livro',
  kind: 'Tipo',
  page: 'Página',
  comment: 'Comentário',
  commentHint: 'O que ela significa para você',
  tags: 'Etiquetas',
  tagsHint: 'Digite uma etiqueta',
  characters: 'Personagens',
  charactersHint: 'Digite um nome',
  add: 'Adicionar {{name}}',
  addNamed: 'Adicionar {{name}}, que aparece no texto',
  create: 'Criar “{{name}}”',
  saveAndAdd: 'Salvar e adicionar outra',
  saved: 'Citação salva',
  tidy: 'Arrumar texto',
  undoTidy: 'Voltar ao original',
  draftRestored: 'Rascunho recuperado',
  namesake: {
    title: '{{name}} já está nesta série',
    message:
      'Vincule esse personagem a este livro para que as citações fiquem juntas em uma só página.',
    link: 'Vincular {{name}}',
    another: 'Criar outro',
  },
  moving: {
    title: 'Mudar de livro?',
    message_one:
      'Este personagem não está nesse livro e será removido: {{names}}.',
    message_other:
      'Estes personagens não estão nesse livro e serão removidos: {{names}}.',
    confirm: 'Mudar de livro',
  },
};
