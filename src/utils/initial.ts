export const initialOf = (name: string) =>
  /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase();
