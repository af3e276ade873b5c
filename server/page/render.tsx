/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import type { LibraryView } from '../library/view';
import { PageContext, type PageSetting } from './context';
import { LibraryPage } from './LibraryPage';
import { NoticePage } from './NoticePage';
import { translatorFor } from './words';
import type { NoticeName } from './words/en';

type Setting = Pick<PageSetting, 'language' | 'assets'>;

function render(page: VNode, setting: Setting, path = ''): string {
  const t = translatorFor(setting.language);
  const html = renderToString(
    <PageContext.Provider value={{ ...setting, path, t }}>
      {page}
    </PageContext.Provider>,
  );
  // HTML has no way to write NUL.
  return `<!doctype html>${html.replaceAll('\0', '\uFFFD')}`;
}

export const renderLibrary = (
  slug: string,
  view: LibraryView,
  setting: Setting,
) => render(<LibraryPage view={view} />, setting, `/shares/${slug}`);

export const renderNotice = (name: NoticeName, setting: Setting) =>
  render(<NoticePage name={name} />, setting);
