import { v4 as uuid } from 'uuid';

export const NOW = '2026-03-10T09:00:00.000Z';
const stamps = { createdAt: NOW, updatedAt: NOW };

export const aBook = (fields = {}) => ({
  id: uuid(),
  title: 'Emma',
  ...stamps,
  ...fields,
});

export const aQuote = (fields = {}) => ({
  id: uuid(),
  text: 'All is well',
  kind: 'phrase',
  tagIds: [],
  characterIds: [],
  favorite: false,
  ...stamps,
  ...fields,
});

export const aCharacter = (fields = {}) => ({
  id: uuid(),
  name: 'Ana',
  role: 'other',
  bookIds: [],
  ...stamps,
  ...fields,
});

export const aTag = (fields = {}) => ({ id: uuid(), name: 'hope', ...fields });

export const aList = (fields = {}) => ({
  id: uuid(),
  name: 'Classics',
  bookIds: [],
  createdAt: NOW,
  ...fields,
});

export const aContext = (fields = {}) => ({
  now: NOW,
  today: NOW.slice(0, 10),
  newId: () => uuid(),
  random: () => 0.5,
  ...fields,
});
