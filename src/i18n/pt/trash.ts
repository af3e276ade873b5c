export const trash = {
  title: 'Excluídos recentemente',
  hint: 'O que você exclui fica aqui por 30 dias',
  empty: 'Nada por aqui',
  daysLeft_one: 'Resta {{count, number}} dia',
  daysLeft_other: 'Restam {{count, number}} dias',
  restore: 'Recuperar',
  restored: 'De volta ao seu caderno',
  erase: 'Excluir para sempre',
  eraseAll: 'Esvaziar Excluídos recentemente',
  eraseTitle_one: 'Excluir para sempre?',
  eraseTitle_other: 'Excluir os {{count, number}} itens para sempre?',
  eraseMessage: 'Não é possível desfazer.',
};
