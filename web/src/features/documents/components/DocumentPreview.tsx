import type {Printable} from '@ustapad/core/documents/print/printable';
import {DOCUMENT_CSS} from '@ustapad/core/documents/print/styles';
import {Printer} from 'lucide-react';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DialogFooter} from '@components/dialogs/Dialog';
import {Button} from '@components/ui/Button';
import {usePrintedCopy} from '../hooks/usePrintedCopy';

const A4_WIDTH = 794;
const BOTTOM_MARGIN = 44;

/** The document as it will be printed. Nothing in it can run. */
export function DocumentPreview({
  printable: {html, title, fileName},
  actions,
}: {
  printable: Printable;
  /** Drawn before the print button. */
  actions?: ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  const frame = useRef<HTMLIFrameElement>(null);
  const [height, setHeight] = useState(0);
  const unstyledHtml = html.replace(`<style>${DOCUMENT_CSS}</style>`, '');
  usePrintedCopy(unstyledHtml);

  // The content security policy allows no <style> element, but does allow a constructed sheet.
  function applyStyles(): void {
    const view = frame.current?.contentWindow as typeof window;
    const sheet = new view.CSSStyleSheet();
    sheet.replaceSync(
      `${DOCUMENT_CSS} @media screen { body { zoom: ${view.innerWidth / A4_WIDTH}; } }`,
    );
    view.document.adoptedStyleSheets = [sheet];
    setHeight(view.document.documentElement.offsetHeight + BOTTOM_MARGIN);
  }

  // Browsers suggest the page's title as the PDF's name.
  function print(): void {
    const pageTitle = document.title;
    document.title = fileName.replace(/\.pdf$/, '');
    frame.current?.contentWindow?.print();
    document.title = pageTitle;
  }

  return (
    <>
      <div
        tabIndex={0}
        role="group"
        aria-label={title}
        className="h-dvh overflow-y-scroll border-t bg-border p-2 focus-visible:-outline-offset-2 sm:p-6">
        <iframe
          ref={frame}
          title={title}
          tabIndex={-1}
          sandbox="allow-same-origin allow-modals"
          srcDoc={unstyledHtml}
          onLoad={applyStyles}
          style={{height, maxWidth: A4_WIDTH}}
          className="mx-auto w-full bg-white shadow-md"
        />
      </div>
      <DialogFooter>
        {actions}
        <Button
          data-first
          autoFocus
          variant="primary"
          icon={Printer}
          onClick={print}>
          {t('documents.print')}
        </Button>
      </DialogFooter>
    </>
  );
}
