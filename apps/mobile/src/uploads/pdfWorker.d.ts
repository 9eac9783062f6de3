/** Importing it lets pdf.js parse in the page itself. */
declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
