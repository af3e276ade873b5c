export const settings = {
  time: 'Hora',
  sections: {
    appearance: 'Apariencia',
    morning: 'Cada mañana',
    notebook: 'Cuaderno',
    data: 'Tus datos',
  },
  theme: 'Tema',
  themes: {
    dark: 'Oscuro',
    light: 'Claro',
    system: 'Del sistema',
  },
  language: 'Idioma',
  reminder: 'Recordatorio diario',
  reminderTime: 'Hora del recordatorio',
  reminderRefused:
    'Las notificaciones de Frasario están desactivadas, así que no se puede activar el recordatorio.',
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    tagline:
      'Un cuaderno privado para las citas de tus libros. Sin cuenta, sin rastreo y sin anuncios.',
    leaves: 'Qué sale de tu teléfono y cuándo',
    covers: {
      title: 'Búsquedas de portadas',
      text: 'El título de un libro se envía a Open Library mientras lo escribes o cuando pides su portada.',
    },
    links: {
      title: 'Los enlaces que publicas',
      text: 'Solo lo que muestra un enlace se envía al servidor, y se borra de allí cuando eliminas el enlace.',
    },
    rest: {
      title: 'Nada más',
      text: 'El dictado y los recordatorios funcionan en el teléfono. Las imágenes, exportaciones y copias de seguridad van solo adonde tú las envíes. El cuaderno no se guarda en la nube, así que exporta una copia de vez en cuando.',
    },
    credits: 'Créditos',
    openLibrary:
      'Las portadas y las sinopsis proceden de Open Library, un proyecto de Internet Archive.',
    fonts:
      'Las tipografías son Literata e Inter, de los autores de cada proyecto, bajo la SIL Open Font License 1.1. Los iconos son Material Design Icons, de Pictogrammers, con licencia Apache 2.0.',
  },
};
