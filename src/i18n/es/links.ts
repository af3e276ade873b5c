export const links = {
  errors: {
    noBooks: 'Elige al menos un libro.',
    noLists: 'Elige al menos una lista.',
    badPage: 'Escribe la página como un número entero.',
    pastDate: 'Esa fecha ya pasó. Elige hoy o un día posterior.',
    stopBookGone:
      'El libro en el que se detiene este enlace ya no está en tu cuaderno. Elige otro libro o quita el límite.',
    unreachable:
      'No se pudo actualizar la página. Frasario lo seguirá intentando por su cuenta.',
    tooLarge:
      'Es más de lo que cabe en una página. Comparte menos libros o repártelos en varios enlaces.',
    refused:
      'El servidor no aceptó esta página ({{field}}). Actualiza Frasario y vuelve a intentarlo.',
    notOwner:
      'El servidor no reconoce este enlace como tuyo. Elimínalo y crea uno nuevo.',
    takenDown:
      'Esta página se retiró y su dirección ya no abre. Publícala de nuevo para obtener otra dirección.',
  },
};
