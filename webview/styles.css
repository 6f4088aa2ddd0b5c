@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

:root {
  color-scheme: only light;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  outline: none;
  touch-action: pan-x pan-y;
}

#container .annotationLayer {
  display: none;
}

#container mark {
  color: transparent;
  background: var(--match-color);
  opacity: 0.4;
  scroll-margin-bottom: 25vh;
}
