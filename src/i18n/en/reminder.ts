export const reminder = {
  title: 'Your quote of the day is ready',
  channel: 'Daily reminder',
};
