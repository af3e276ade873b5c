export const tags = {
  title: 'Etiquetas',
  filter: 'Buscar uma etiqueta',
  actions: 'Ações para {{name}}',
  rename: 'Renomear etiqueta',
  name: 'Nome',
  renamed: 'Etiqueta renomeada',
  merge: {
    action: 'Mesclar com outra etiqueta',
    choose: 'Mesclar “{{name}}” com…',
    title: 'Mesclar “{{name}}” com “{{kept}}”?',
    message_one:
      '{{count, number}} citação passará a ter a etiqueta “{{kept}}”, e “{{name}}” será excluída.',
    message_other:
      '{{count, number}} citações passarão a ter a etiqueta “{{kept}}”, e “{{name}}” será excluída.',
    confirm: 'Mesclar',
    done: 'Etiquetas mescladas',
  },
  noMatch: {
    title: 'Nenhuma etiqueta corresponde a “{{text}}”',
    message: 'Tente com menos letras.',
  },
  empty: {
    title: 'Ainda não há etiquetas',
    message:
      'As etiquetas reúnem citações de livros diferentes. Adicione-as ao salvar ou editar uma citação.',
  },
};
