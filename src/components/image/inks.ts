/** A card is a printed thing: it looks the same in either theme. */
export const INKS = {
  paper: '#F7F1E5',
  black: '#241F1A',
  gray: '#675D50',
  red: '#B2341F',
  cloth: '#111C33',
  gold: '#D3B574',
  ivory: '#FBF6EA',
};
