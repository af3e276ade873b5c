export const editor = {
  namesakeHere: {
    title: '{{name}} ya está en este libro',
    message:
      'Si es el mismo personaje, lo que escribiste se añade a su página.',
    link: 'Es el mismo',
  },
  newTitle: 'Nueva cita',
  editTitle: 'Editar cita',
  text: 'Cita',
  textHint: 'Las palabras que quieres conservar',
  book: 'Libro',
  kind: 'Tipo',
  page: 'Página',
  comment: 'Comentario',
  commentHint: 'Lo que significa para ti',
  tags: 'Etiquetas',
  tagsHint: 'Escribe una etiqueta',
  characters: 'Personajes',
  charactersHint: 'Escribe un nombre',
  add: 'Añadir {{name}}',
  addNamed: 'Añadir a {{name}}, que aparece en el texto',
  create: 'Crear «{{name}}»',
  saveAndAdd: 'Guardar y añadir otra',
  saved: 'Cita guardada',
  tidy: 'Limpiar texto',
  undoTidy: 'Deshacer limpieza',
  draftRestored: 'Borrador recuperado',
  namesake: {
    title: '{{name}} ya está en esta serie',
    message:
      'Si vinculas ese personaje a este libro, sus citas quedarán juntas en una sola página.',
    link: 'Vincular a {{name}}',
    another: 'Crear otro',
  },
  moving: {
    title: '¿Cambiar de libro?',
    message_one: 'Este personaje no está en ese libro y se quitará: {{names}}.',
    message_other:
      'Estos personajes no están en ese libro y se quitarán: {{names}}.',
    confirm: 'Cambiar de libro',
  },
};
