import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist';
import {
  type ReactElement,
  type UIEvent,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import type { PdfViewerProps } from '@/lib/services/viewer/types';

// public/pdfjs links to the package, because Metro cannot bundle its worker.
const PDFJS_URL = '/pdfjs';
// As in viewer.css.
const ZOOM_FACTOR = 2;

async function loadPdf(uri: string): Promise<PDFDocumentLoadingTask> {
  const pdfjs: typeof import('pdfjs-dist') = await import(
    /* @metro-ignore */ `${PDFJS_URL}/legacy/build/pdf.min.mjs`
  );
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/legacy/build/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    url: uri,
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    wasmUrl: `${PDFJS_URL}/wasm/`,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
}

/** Holds pixels only while it is near the viewport. */
function PdfPage({ page }: { page: PDFPageProxy }): ReactElement {
  const frameRef = useRef<HTMLDivElement>(null);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const frame = frameRef.current;
    if (!frame) return;
    const observer = new IntersectionObserver(
      (entries) => {
        if (!entries.at(-1)?.isIntersecting) return frame.replaceChildren();
        const viewport = page.getViewport({
          scale: (frame.clientWidth * devicePixelRatio * ZOOM_FACTOR) / width,
        });
        const canvas = Object.assign(document.createElement('canvas'), {
          width: viewport.width,
          height: viewport.height,
        });
        // Rendering rejects when the document is closed meanwhile.
        page.render({ canvas, viewport }).promise.then(
          () => frame.replaceChildren(canvas),
          () => undefined,
        );
      },
      { root: frame.closest('.pdf-viewer'), rootMargin: '50%' },
    );
    observer.observe(frame);
    return () => observer.disconnect();
  }, [page, width]);

  return (
    <div
      ref={frameRef}
      className="pdf-page"
      data-page={page.pageNumber}
      style={{ aspectRatio: width / height }}
    />
  );
}

/** A double click zooms. */
export function BrowserPdfViewer({
  uri,
  initialPage,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  const viewerRef = useRef<HTMLDivElement>(null);
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    const loadingTask = loadPdf(uri);
    loadingTask
      .then((task) => task.promise)
      .then((pdf) =>
        Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1))),
      )
      .then(setPages, () => isMounted && reportError());
    return () => {
      isMounted = false;
      void loadingTask.then((task) => task.destroy());
    };
  }, [uri]);

  useEffect(() => {
    const page = viewerRef.current?.querySelector<HTMLElement>(`[data-page="${initialPage}"]`);
    viewerRef.current?.scrollTo({ top: page?.offsetTop });
  }, [pages, initialPage]);

  const handleScroll = ({ currentTarget: viewer }: UIEvent<HTMLElement>): void => {
    const passedPages = [...viewer.querySelectorAll<HTMLElement>('.pdf-page')].filter(
      (page) => page.offsetTop + page.offsetHeight / 2 < viewer.scrollTop,
    );
    onPageChange(Math.min(passedPages.length + 1, pages.length), pages.length);
  };

  return (
    <div
      ref={viewerRef}
      className="pdf-viewer"
      onScroll={handleScroll}
      onDoubleClick={(event) => event.currentTarget.classList.toggle('zoomed')}
    >
      {pages.map((page) => (
        <section key={page.pageNumber}>
          <PdfPage page={page} />
        </section>
      ))}
    </div>
  );
}
