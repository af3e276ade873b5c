import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const typefaces = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

/** Names each font after its file, as the phones do. */
export function loadFonts() {
  const files = { ...typefaces, '/MaterialDesignIcons.ttf': icons };
  return Promise.all(
    Object.entries(files).map(async ([path, url]) => {
      const family = path.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
