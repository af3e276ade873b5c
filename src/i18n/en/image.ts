export const image = {
  title: 'Quote image',
  preview: 'Preview: {{text}}',
  style: 'Style',
  styles: {
    page: 'Page',
    gilt: 'Gilded',
    poster: 'Poster',
  },
  position: 'Image {{number}} of {{total}}',
  previous: 'Previous image',
  next: 'Next image',
  share_one: 'Share image',
  share_other: 'Share {{count, number}} images',
  preparing_one: 'Preparing the image…',
  preparing_other: 'Preparing {{count, number}} images…',
};
