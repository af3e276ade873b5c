export const reminder = {
  title: 'Sua citação do dia está pronta',
  channel: 'Lembrete diário',
};
