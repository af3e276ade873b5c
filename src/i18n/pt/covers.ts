export const covers = {
  label: 'Capa',
  hint: 'As capas aparecem enquanto você digita o título.',
  searching: 'Buscando capas…',
  fetching: 'Baixando a capa…',
  pickOne: 'Toque em uma capa para usá-la.',
  noMatch: 'Nenhuma capa encontrada para este título. Você pode usar uma foto.',
  needsConnection: 'As capas precisam de conexão',
  candidate: 'Capa {{number}}: {{book}}',
  find: 'Buscar capas',
  none: 'Sem capa',
  photo: 'Escolher uma foto',
  unreadablePhoto: 'Não foi possível ler essa foto. Tente outra.',
};
