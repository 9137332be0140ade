import {DOCUMENT_CSS} from '@ustapad/core/documents/print/styles';
import {useEffect} from 'react';

/**
 * Makes the browser's own Print give this document, and nothing else (see `styles.css`).
 * A frame cannot break across pages, so a hidden copy goes in the page itself,
 * where a shadow root keeps its styles and the panel's apart.
 */
export function usePrintedCopy(html: string): void {
  useEffect(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(DOCUMENT_CSS);
    const host = document.createElement('div');
    host.className = 'printed-document';
    const copy = host.attachShadow({mode: 'closed'});
    copy.adoptedStyleSheets = [sheet];
    copy.append(new DOMParser().parseFromString(html, 'text/html').body);
    document.body.append(host);
    return () => host.remove();
  }, [html]);
}
