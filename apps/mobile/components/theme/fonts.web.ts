// One 27 KB variable font, declared and preloaded in public/index.html.
const fontFamily = '"Plus Jakarta Sans", system-ui, sans-serif';

export const font = {
  regular: { fontFamily, fontWeight: '500' },
  bold: { fontFamily, fontWeight: '700' },
};

export const useFontsSettled = (): boolean => true;
