/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { usePage } from './context';

interface DocumentProps {
  title: string;
  /** What a chat app shows under the link. */
  summary: string;
  children: ComponentChildren;
}

export function Document({ title, summary, children }: DocumentProps) {
  const { language, assets, t } = usePage();
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="telephone=no" />
        <title>{title}</title>
        <meta property="og:site_name" content="Frasario" />
        <meta property="og:title" content={title} />
        <meta property="og:description" content={summary} />
        <link rel="icon" href={assets.icon} />
        <link rel="stylesheet" href={assets.stylesheet} />
      </head>
      <body>
        {children}
        <footer class="colophon">
          <img src={assets.icon} alt="" width={28} height={28} />
          {t('colophon')}
        </footer>
      </body>
    </html>
  );
}
