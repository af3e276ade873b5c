export const tags = {
  title: 'Etiquetas',
  filter: 'Buscar una etiqueta',
  actions: 'Acciones para {{name}}',
  rename: 'Renombrar etiqueta',
  name: 'Nombre',
  renamed: 'Etiqueta renombrada',
  merge: {
    action: 'Combinar con otra etiqueta',
    choose: 'Combinar «{{name}}» con…',
    title: '¿Combinar «{{name}}» con «{{kept}}»?',
    message_one:
      '{{count, number}} cita pasará a tener la etiqueta «{{kept}}», y «{{name}}» se eliminará.',
    message_other:
      '{{count, number}} citas pasarán a tener la etiqueta «{{kept}}», y «{{name}}» se eliminará.',
    confirm: 'Combinar',
    done: 'Etiquetas combinadas',
  },
  noMatch: {
    title: 'Ninguna etiqueta coincide con «{{text}}»',
    message: 'Prueba con menos letras.',
  },
  empty: {
    title: 'Aún no hay etiquetas',
    message:
      'Las etiquetas reúnen citas de distintos libros. Añádelas al guardar o editar una cita.',
  },
};
