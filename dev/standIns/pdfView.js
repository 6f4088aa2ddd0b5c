export const pdfView = {};
